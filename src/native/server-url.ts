// babel.config.js writes the value in, and stops a release build that has no https address.
declare const process: {env: {VANSIDE_SERVER_URL?: string}};

const address = process.env.VANSIDE_SERVER_URL ?? 'http://localhost:3000';

export const serverUrl = address.replace(/\/$/, '');
