import type {Settings} from '../src/platform/settings';

/** Plain http on loopback with a public secret: for tests and the dev server alone. */
export const loopbackSettings = (
  settings: Pick<Settings, 'databaseUrl' | 'mediaDir'> & Partial<Settings>,
): Settings => ({
  databasePoolSize: 8,
  host: '127.0.0.1',
  port: 0,
  secret: 'not a secret: development and tests only',
  trustedProxies: [],
  allowedHosts: [],
  logLevel: 'error',
  ...settings,
});
