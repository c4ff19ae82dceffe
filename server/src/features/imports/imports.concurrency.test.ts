import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createLinkClient} from '../../../test/link-keys';
import {sql, type Db} from '../../platform/db';
import {lockImports} from './applying';

const server = await startTestServer({databasePoolSize: 5});

const countLockWaiters = (db: Db) =>
  db.run(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );

test('batches that wait for a lock do not exhaust the connection pool', async () => {
  const fleet = await server.createFleet();
  const link = await createLinkClient(server, fleet.dispatcher, ['scores']);
  const sendBatch = () => link.call(routes.linkScores, {body: {items: []}});

  const {batches, health} = await server.db.transaction(async tx => {
    await lockImports(tx, fleet.id, 'scores');
    const batches = Array.from({length: 10}, sendBatch);
    await expect.poll(() => countLockWaiters(tx), {timeout: 10_000}).toBeGreaterThanOrEqual(3);
    return {batches, health: await server.anonymous.attempt(routes.checkHealth)};
  });
  await Promise.all(batches);

  expect(health.status).toBe(204);
});
