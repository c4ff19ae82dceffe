import type {DemoSeed} from './fleet';

export const seedNotifications: DemoSeed = async () => undefined;
