// Import this first to load src/native without a phone. A library's published mock is used where
// it has one. The others get bare functions, which tests script through the library's own types.

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {csv: ['text/csv', 'text/comma-separated-values'], plainText: 'text/plain', xlsx: 'xlsx'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: require('./memory-disk').memoryDisk,
  ios: {excludeFromBackupKey: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(async () => undefined),
  usePhotoOutput: jest.fn(),
}));
// The signature library itself runs, above this.
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
