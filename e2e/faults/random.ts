import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  const nextFloat = seedrandom(seed);
  return {
    nextFloat,
    nextBoolean: (probability: number) => nextFloat() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(nextFloat() * items.length)] as Item,
  };
}
