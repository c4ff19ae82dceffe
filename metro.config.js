const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so a cached build must not outlive it.
  cacheVersion: process.env.VANSIDE_SERVER_URL ?? 'unset',
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default rem is 14 on phones and 16 in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
