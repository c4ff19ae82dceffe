import pLimit from 'p-limit';
import type {KeyValueStorage} from '@/shared/device';

/** The keys of `storage` under `prefix`. Writes are applied in call order. */
export function scopeStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const runExclusively = pLimit(1);
  const waitForPendingWrites = () => runExclusively(() => {});
  return {
    getItem: key => waitForPendingWrites().then(() => storage.getItem(prefix + key)),
    setItem: (key, value) => runExclusively(() => storage.setItem(prefix + key, value)),
    removeItem: key => runExclusively(() => storage.removeItem(prefix + key)),
    async getAllKeys() {
      await waitForPendingWrites();
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

/**
 * Values of one shape, kept as JSON beside the number of their format. Raise the number when the
 * shape changes: a value in any other format reads as absent.
 */
export function storedValues<Value>(storage: KeyValueStorage, format: number) {
  async function read(key: string): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    try {
      const stored = JSON.parse(text ?? '{}') as {format?: number; value?: Value};
      return stored.format === format ? stored.value : undefined;
    } catch {
      return undefined;
    }
  }

  return {
    read,
    async readAll(): Promise<Value[]> {
      const values = await Promise.all((await storage.getAllKeys()).map(read));
      return values.filter(value => value !== undefined);
    },
    write: (key: string, value: Value) => storage.setItem(key, JSON.stringify({format, value})),
    remove: (key: string) => storage.removeItem(key),
  };
}
