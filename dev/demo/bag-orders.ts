import type {DemoSeed} from './fleet';

export const seedBagOrders: DemoSeed = async () => undefined;
