import type {DemoSeed} from './fleet';

export const seedDocuments: DemoSeed = async () => undefined;
