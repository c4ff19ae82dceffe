import type {KnipConfig} from 'knip';

// knip loads babel.config.js as a release build, which needs this setting.
process.env.VANSIDE_SERVER_URL ??= 'https://vanside.example';

export default {
  ignoreExportsUsedInFile: {interface: true, type: true},
  workspaces: {
    '.': {
      entry: [
        'bench/{processes,suites}/*.ts',
        'dev/preview/{phone/main.ts,stage/main.tsx,vite.config.ts}',
        'e2e/scenes/*.ts',
      ],
      // Direct dependencies only so that gluestack-ui installs one copy of each instead of 23.
      ignoreDependencies: ['react-aria', 'react-stately'],
    },
    server: {
      entry: ['main.ts', 'src/sheet-reader.ts', '**/*.test.ts'],
      // Its font files are resolved by path.
      ignoreDependencies: ['source-sans'],
    },
    contract: {entry: ['**/*.test.ts'], includeEntryExports: true},
  },
} satisfies KnipConfig;
