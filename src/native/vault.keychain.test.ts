import '../../test/native-libraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import {vault} from './vault';

const keychain = jest.mocked(Keychain);
const tokens = {accessToken: 'access', refreshToken: 'refresh'};

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.setGenericPassword.mockImplementation(async (username, password, options) => {
    const place = {service: options?.service ?? '', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH};
    keychain.getGenericPassword.mockResolvedValue({...place, username, password});
    return place;
  });
  await vault.write(tokens);
});

test('keeps tokens on this phone only, readable in the background', async () => {
  expect(await vault.read()).toEqual(tokens);
  expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('drops tokens that outlived an uninstall', async () => {
  await AsyncStorage.clear();
  expect(await vault.read()).toBeNull();
  expect(keychain.resetGenericPassword).toHaveBeenCalled();
});

test('does not take a locked keychain for a sign-out', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  await expect(vault.read()).rejects.toThrow('Locked');
  expect(await vault.read()).toEqual(tokens);
});

test('treats an entry that can no longer be decrypted as absent', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('Decryption failed: Authentication tag verification failed.'),
  );
  expect(await vault.read()).toBeNull();
});

test('says when the keychain would not store', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(vault.write(tokens)).rejects.toThrow('did not store');
});
