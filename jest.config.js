const shippedAsSource = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const ios = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: '<rootDir>/test/resolver.js',
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsSource.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

// What differs by platform runs a second time, with Android's files resolved.
const android = {
  ...ios,
  displayName: 'android',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  testMatch: ['<rootDir>/src/native/*.test.*', '<rootDir>/test/phone-entry.*.test.*'],
};

module.exports = {
  projects: [ios, android],
  // React Native loads its parts on first use, so a cold run compiles them inside the first test.
  testTimeout: 300_000,
  // Jest's default is a single worker on two cores.
  maxWorkers: 2,
};
