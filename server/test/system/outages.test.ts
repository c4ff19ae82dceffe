import {rm, writeFile} from 'node:fs/promises';
import {MINUTE_MS, routes} from '@vanside/contract';
import {expect, onTestFinished, test, vi} from 'vitest';
import {sql} from '../../src/platform/db';
import {enqueue} from '../../src/platform/jobs';
import {startWorkers, releaseStaleLocksJob} from '../../src/platform/workers';
import {setConnectionsAllowed, terminateConnections} from '../database';
import {startTestServer} from '../harness';
import {plainPhoto} from '../pictures';

const {services, db, clock, mediaDir, anonymous, createFleet} = await startTestServer();
const {databaseUrl} = services.settings;
const {driver} = await createFleet();

const getStatus = async (client, route, input?) => (await client.attempt(route, input)).status;
const endOutage = () => setConnectionsAllowed(databaseUrl, true);
const listJobs = name =>
  db.all(sql`select locked_by from graphile_worker.jobs where task_identifier = ${name}`);

async function beginOutage() {
  await setConnectionsAllowed(databaseUrl, false);
  await terminateConnections(databaseUrl);
}

test('a database outage gives 503 until the database returns', async () => {
  await beginOutage();
  expect(await getStatus(driver, routes.getMe)).toBe(503);
  expect(await getStatus(anonymous, routes.checkHealth)).toBe(503);

  await endOutage();
  await expect.poll(() => getStatus(driver, routes.getMe)).toBe(200);
});

test('an unwritable media directory gives 503 until it is writable', async () => {
  const upload = {file: {name: 'photo.jpg', content: await plainPhoto()}};
  // A file in place of the directory blocks writes even for root.
  await rm(mediaDir, {recursive: true});
  await writeFile(mediaDir, '');
  expect(await getStatus(driver, routes.uploadMedia, upload)).toBe(503);

  await rm(mediaDir);
  expect(await getStatus(driver, routes.uploadMedia, upload)).toBe(201);
});

test('a job that finishes during an outage is completed after it', async () => {
  const job = {name: 'interrupted', run: vi.fn().mockImplementationOnce(beginOutage)};
  await enqueue(db, job, [{payload: {}}]);
  const workers = startWorkers([job], services);
  onTestFinished(workers.stop);

  await expect.poll(() => job.run).toHaveResolved();
  await endOutage();

  await expect.poll(() => listJobs(job.name)).toEqual([]);
});

test('a job locked by a killed process is unlocked after 10 minutes', async () => {
  const job = {name: 'orphaned', run: vi.fn()};
  await enqueue(db, job, [{payload: {}}]);
  await db.run(
    sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`,
  );

  await releaseStaleLocksJob.run({}, services);
  expect(await listJobs(job.name)).toEqual([{lockedBy: 'killed'}]);

  clock.advance(11 * MINUTE_MS);
  await releaseStaleLocksJob.run({}, services);
  expect(await listJobs(job.name)).toEqual([{lockedBy: null}]);
});
