import type {KeyValueStorage} from '@/shared/device';
import {createTurns} from './turns';

/** The keys under a prefix, as a storage of their own whose writes land in the order made. */
export function scopeStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const inTurn = createTurns();
  const earlierWrites = () => inTurn(() => {});
  return {
    getItem: key => earlierWrites().then(() => storage.getItem(prefix + key)),
    setItem: (key, value) => inTurn(() => storage.setItem(prefix + key, value)),
    removeItem: key => inTurn(() => storage.removeItem(prefix + key)),
    async getAllKeys() {
      await earlierWrites();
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
