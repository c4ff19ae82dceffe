import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {expect} from '@playwright/test';
import {MINUTE_MS} from '@vanside/contract';
import {createDatabase, openPool} from '../../server/src/platform/db';
import {terminateConnections} from '../../server/test/database';
import {testServer} from '../support/server';
import {startCluster} from './cluster';
import {startHeadlessApp, type HeadlessApp} from './headless-app';
import {assertStoredExactlyOnce, assertThreadOrder} from './invariants';
import {createLossyNetwork} from './lossy-network';
import {createRandom} from './random';
import {createWorkload, type Write} from './workload';

const WRITE_INTERVAL_MS = 20;
const APP_RESTART_RATE = 0.05;
const OFFLINE_RATE = 0.1;
const SERVER_KILL_COUNT = 2;
const DATABASE_CUT_COUNT = 9;

const {values: options} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    drivers: {type: 'string', default: '50'},
    writes: {type: 'string', default: '5000'},
  },
});
const writeCount = Number(options.writes);
const random = createRandom(options.seed);
const faultCounts: Record<string, number> = {};
const cluster = await startCluster();

function countFault(name: string) {
  faultCounts[name] = (faultCounts[name] ?? 0) + 1;
}

async function startDriverApp(index: number) {
  const {driver} = await testServer(cluster.stableUrl).createFleet({timezone: 'UTC'});
  const networkRandom = createRandom(`${options.seed}/${index}`);
  return startHeadlessApp(
    driver,
    createLossyNetwork(cluster.serverUrls, networkRandom, countFault),
  );
}

/** True for `faultCount` evenly spaced values of `writeNumber`. */
const isFaultDue = (writeNumber: number, faultCount: number) =>
  writeNumber % Math.ceil((writeCount + 1) / (faultCount + 1)) === 0;

/** Runs right after `app` queues a write, so that each fault hits a request in flight. */
async function injectFaults(app: HeadlessApp, writeNumber: number) {
  const isOffline = random.nextBoolean(OFFLINE_RATE);
  app.setOnline(!isOffline);
  if (isOffline) countFault('offline periods');
  if (random.nextBoolean(APP_RESTART_RATE)) {
    countFault('app restarts');
    await app.restart();
  }
  if (isFaultDue(writeNumber, DATABASE_CUT_COUNT)) {
    countFault('database connection cuts');
    await terminateConnections(cluster.databaseUrl);
  }
  if (isFaultDue(writeNumber, SERVER_KILL_COUNT)) {
    countFault('server kills');
    await cluster.killServer();
  }
}

async function queueWrites(apps: HeadlessApp[]) {
  const buildWrite = createWorkload(random);
  const writes: Write[] = [];
  while (writes.length < writeCount) {
    const app = random.pickItem(apps);
    const write = buildWrite(app.driverId);
    await app.getOutbox().add(write);
    writes.push(write);
    await sleep(random.nextFloat() * WRITE_INTERVAL_MS);
    await injectFaults(app, writes.length);
  }
  return writes;
}

async function waitForEmptyOutboxes(apps: HeadlessApp[]) {
  apps.forEach(app => app.setOnline(true));
  const listUnsentItems = () => apps.flatMap(app => app.getOutbox().view.getState().items);
  await expect.poll(listUnsentItems, {timeout: 5 * MINUTE_MS}).toEqual([]);
}

const pool = openPool(cluster.databaseUrl, 2);
const db = createDatabase(pool, () => {});
const driverIndexes = [...Array(Number(options.drivers)).keys()];
const apps: HeadlessApp[] = [];
try {
  for (const index of driverIndexes) apps.push(await startDriverApp(index));
  const writes = await queueWrites(apps);
  await waitForEmptyOutboxes(apps);
  await assertStoredExactlyOnce(db, writes);
  await assertThreadOrder(db, writes);
  console.log(
    `${writes.length} writes from ${apps.length} drivers arrived once and in order, despite:`,
    faultCounts,
  );
} finally {
  await Promise.all([...apps.map(app => app.stop()), pool.end()]);
  await cluster.stop();
}
// react-query's garbage collection timers would keep the process alive.
process.exit();
