import type {TestProject} from 'vitest/node';
import {openPool} from '../src/platform/db';
import {migrate} from '../src/platform/db/migrate';
import {createScratchDatabase, databaseNameOf} from './database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates once. Each test file then works in a copy of its own. */
export default async function setUp(project: TestProject) {
  const template = await createScratchDatabase();
  const pool = openPool(template.url, 2);
  await migrate(pool).finally(() => pool.end());
  project.provide('templateDatabase', databaseNameOf(template.url));
  return template.drop;
}
