import type {DemoSeed} from './fleet';

export const seedMessages: DemoSeed = async () => undefined;
