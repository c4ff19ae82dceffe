import type {DemoSeed} from './fleet';

export const seedScores: DemoSeed = async () => undefined;
