import type {DemoSeed} from './fleet';

export const seedSafety: DemoSeed = async () => undefined;
