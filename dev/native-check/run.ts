import {execFileSync} from 'node:child_process';

/** Runs a tool and gives its output. A failure throws, with what the tool printed. */
export const run = (command: string, args: string[], env: NodeJS.ProcessEnv = {}) =>
  execFileSync(command, args, {
    env: {...process.env, ...env},
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

export const runReactNative = (args: string[], env?: NodeJS.ProcessEnv) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];
