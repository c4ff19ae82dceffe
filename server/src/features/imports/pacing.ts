import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** `map` for thousands of rows, letting other requests be answered in between. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (results.push(convert(item, index)) % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return results;
}

/** A column repeats few values many times, so each is worked out once. */
export function onceEach<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    const result = results.get(text) ?? work(text);
    results.set(text, result);
    return result;
  };
}
