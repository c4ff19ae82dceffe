import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{contract,dev,server}/**/*.test.ts'],
    globalSetup: 'server/test/global-setup.ts',
    // Far from every fleet in the tests, so that any use of the server's own zone shows.
    env: {TZ: 'Pacific/Auckland'},
    // Files share no state but their modules, and loading those again is most of a file's time.
    isolate: false,
    // Each worker holds a few dozen of PostgreSQL's default hundred connections.
    maxWorkers: 2,
    // The importer's child process inherits this, and so can load TypeScript.
    execArgv: ['--import', 'tsx'],
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 20}},
  },
});
