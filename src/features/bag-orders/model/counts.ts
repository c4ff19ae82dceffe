import {totalBags, type BagCounts, type BagLine} from '@vanside/contract';

export const getCountsByKey = (lines: readonly BagLine[]): BagCounts =>
  Object.fromEntries(lines.map(({key, count}) => [key, count]));

export const countBags = (lines: readonly BagLine[]) => totalBags(getCountsByKey(lines));
