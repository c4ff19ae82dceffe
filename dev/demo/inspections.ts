import type {DemoSeed} from './fleet';

export const seedInspections: DemoSeed = async () => undefined;
