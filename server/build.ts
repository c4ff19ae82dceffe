import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import manifest from './package.json' with {type: 'json'};

await rm('dist', {recursive: true, force: true});
await build({
  entryPoints: {
    main: 'main.ts',
    fleet: 'src/fleet-command/main.ts',
    'sheet-reader': 'src/sheet-reader.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that gets compiled in.
  external: Object.keys(manifest.dependencies).filter(name => name !== '@vanside/contract'),
});
