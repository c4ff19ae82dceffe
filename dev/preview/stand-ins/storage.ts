import type {KeyValueStorage, TokenVault} from '@/shared/device';
import {appStoragePrefix, type PhoneSystem} from '../phone/system';

export const createVault = (system: PhoneSystem): TokenVault => ({
  read: async () => system.getState().tokens,
  write: async tokens => system.setState({tokens}),
  clear: async () => system.setState({tokens: null}),
});

const keysUnder = (prefix: string) =>
  Object.keys(localStorage).filter(key => key.startsWith(prefix));

export function createAppStorage(phoneName: string): KeyValueStorage {
  const prefix = appStoragePrefix(phoneName);
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () => keysUnder(prefix).map(key => key.slice(prefix.length)),
  };
}

export function eraseAppStorage(phoneName: string) {
  for (const key of keysUnder(appStoragePrefix(phoneName))) localStorage.removeItem(key);
}
