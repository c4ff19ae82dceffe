import type {DemoSeed} from './fleet';

export const seedRequests: DemoSeed = async () => undefined;
