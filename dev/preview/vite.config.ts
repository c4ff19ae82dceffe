import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';
import {workletsPlugin} from './worklets-plugin.ts';

const root = import.meta.dirname;
const project = resolve(root, '../..');

const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].map(extension => platform + extension),
);
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  return {
    root,
    cacheDir: resolve(project, '.cache/vite'),
    logLevel: 'warn',
    define,
    plugins: [workletsPlugin(), react({jsxImportSource: 'nativewind'})],
    resolve: {
      extensions,
      alias: [
        {find: '@', replacement: resolve(project, 'src')},
        {find: /^react-native$/, replacement: 'react-native-web'},
      ],
    },
    css: {postcss: {plugins: [tailwind(resolve(project, 'tailwind.config.js'))]}},
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin()],
        resolve: {extensions},
        transform: {define, jsx: {runtime: 'automatic', importSource: 'nativewind'}},
      },
    },
    build: {
      outDir: resolve(project, '.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [resolve(root, 'index.html'), resolve(root, 'phone.html')],
        moduleTypes,
        checks: {pluginTimings: false},
      },
    },
  };
});
