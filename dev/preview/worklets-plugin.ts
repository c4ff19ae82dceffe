import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Reanimated finds an animation's dependencies through this Babel plugin, which Vite omits. */
export const workletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: [/node_modules\/(?!@gorhom\/)/, /\/\.cache\/vite\//]},
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        retainLines: true,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
});
