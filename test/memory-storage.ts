import type {FileStore, KeyValueStorage, Tokens, TokenVault} from '@/shared/device';

/** A device's vault, key-value storage and file store, in memory. */
export function createMemoryStorage(initialTokens: Tokens | null) {
  let tokens = initialTokens;
  const storedValues = new Map<string, string>();
  const fileNames = new Set<string>();

  const vault: TokenVault = {
    read: async () => tokens,
    write: async nextTokens => {
      tokens = nextTokens;
    },
    clear: async () => {
      tokens = null;
    },
  };
  const storage: KeyValueStorage = {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async key => void storedValues.delete(key),
    getAllKeys: async () => [...storedValues.keys()],
  };
  const files: FileStore = {
    keep: async (_file, name) => void fileNames.add(name),
    uriOf: async name => (fileNames.has(name) ? `file:///kept/${name}` : null),
    remove: async name => void fileNames.delete(name),
    list: async () => [...fileNames],
    toFormData: async () => new FormData(),
  };

  return {vault, storage, files, storedValues, fileNames};
}
