import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Tokens, TokenVault} from '@/shared/device';

const service = 'app.vanside.sign-in';

// The iOS keychain outlives an uninstall and this key does not, which tells stale tokens from ours.
const WRITTEN_BY_THIS_INSTALL = 'vault.written';

// When Android has lost the Keystore key, every read fails with this message. Its error code is
// shared with temporary failures, which must not sign the user out.
const DECRYPTION_FAILURE = 'Authentication tag verification failed';

async function readEntry() {
  try {
    return await getGenericPassword({service});
  } catch (error) {
    if (error instanceof Error && error.message.includes(DECRYPTION_FAILURE)) return false;
    throw error;
  }
}

export const vault: TokenVault = {
  async read() {
    const entry = await readEntry();
    if (!entry) return null;
    if (await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL))
      return JSON.parse(entry.password) as Tokens;
    await vault.clear();
    return null;
  },

  async write(tokens) {
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
    const stored = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Background sync reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the sign-in.');
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
