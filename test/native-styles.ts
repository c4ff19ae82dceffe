import {execFileSync} from 'node:child_process';
import {Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

// Import this to resolve `className` as a phone does. NativeWind is otherwise inactive under Jest.

const css = execFileSync(
  'node_modules/.bin/tailwindcss',
  ['--input', 'global.css', '--no-autoprefixer'],
  {
    env: {...process.env, NATIVEWIND_OS: Platform.OS},
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

setupAllComponents();
beforeEach(() => registerCSS(css, {inlineRem: 16}));
