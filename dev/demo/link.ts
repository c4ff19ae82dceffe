import type {DemoSeed} from './fleet';

export const seedLink: DemoSeed = async () => undefined;
