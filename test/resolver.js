const {resolver: presetResolverPath} = require('@react-native/jest-preset');
const workletsResolver = require('react-native-worklets/jest/resolver');

const presetResolver = require(presetResolverPath);

// The sheet's CommonJS build does not survive NativeWind's Babel plugin; its source does.
const preferSheetSource = manifest =>
  manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (path, {extensions}) =>
      presetResolver(path, {...options, extensions, packageFilter: preferSheetSource}),
  });
