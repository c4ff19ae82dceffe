import {setImmediate} from 'node:timers/promises';

const CHUNK_SIZE = 250;

/** `Array.map` that yields to the event loop after each chunk, so that other requests are served. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    if (results.length % CHUNK_SIZE === 0) await setImmediate();
  }
  return results;
}
