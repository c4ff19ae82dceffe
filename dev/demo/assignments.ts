import type {DemoSeed} from './fleet';

export const seedAssignments: DemoSeed = async () => undefined;
