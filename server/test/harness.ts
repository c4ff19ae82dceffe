import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {PushMessage} from '@vanside/contract';
import {runOnce} from 'graphile-worker';
import {afterAll, inject, vi} from 'vitest';
import {openSession} from '../src/features/sign-in';
import {insertFleet} from '../src/fleet-command/fleets';
import {openPool, sql} from '../src/platform/db';
import {dateIn} from '../src/platform/fleet-time';
import {workerOptions} from '../src/platform/jobs';
import {createLog} from '../src/platform/log';
import type {PushSender, SmsSender} from '../src/platform/senders';
import type {Settings} from '../src/platform/settings';
import {jobs, startServer} from '../src/server';
import {createClient} from './client';
import {createScratchDatabase} from './database';
import {seedPerson, type PersonSeed} from './people';
import {createPersonClient} from './person-client';
import {loopbackSettings} from './settings';

/** A clock that keeps ticking from wherever a test puts it. */
function createTestClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    set: (instant: string | Date) => void (aheadMs = new Date(instant).getTime() - Date.now()),
    advance: (ms: number) => void (aheadMs += ms),
    reset: () => void (aheadMs = 0),
  };
}

/** A real server on a database of its own. Await it at the top of a test file. */
export async function startTestServer(overrides: Partial<Settings> = {}) {
  const database = await createScratchDatabase(inject('templateDatabase'));
  const mediaDir = await mkdtemp(join(tmpdir(), 'vanside-media-'));
  const settings = loopbackSettings({databaseUrl: database.url, mediaDir, ...overrides});
  const clock = createTestClock();

  const texts: {phone: string; text: string}[] = [];
  const pushes: (PushMessage & {token: string})[] = [];
  const logLines: string[] = [];
  const sms = {
    send: vi.fn<SmsSender['send']>(async (phone, text) => void texts.push({phone, text})),
  };
  const push = {
    send: vi.fn<PushSender['send']>(async (token, message) => {
      pushes.push({...message, token});
      return 'sent';
    }),
  };
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"err"')) console.error(line);
    },
  });

  const running: Awaited<ReturnType<typeof startServer>>[] = [];
  /** Another server process, as far as the first can tell: they share only database and files. */
  async function startPeer() {
    const server = await startServer({settings, clock: clock.now, sms, push, log, runsJobs: false});
    running.push(server);
    return {url: `http://127.0.0.1:${server.port}`, services: server.services};
  }
  const {url, services} = await startPeer();
  const {db} = services;
  const jobPool = openPool(database.url, 2);

  afterAll(async () => {
    await Promise.all([...running.map(server => server.stop()), jobPool.end()]);
    await Promise.all([database.drop(), rm(mediaDir, {recursive: true, force: true})]);
  });

  /** A fresh sign-in. Access tokens last 15 minutes, so sign in again after moving the clock. */
  async function signIn<Person extends {id: string}>(person: Person) {
    const tokens = await openSession(db, person.id, clock.now());
    return {...person, ...tokens, ...createPersonClient(url, tokens.accessToken)};
  }

  async function createFleet({
    name = 'Harborview Couriers',
    timezone = 'America/Los_Angeles',
    cameraIntegration = true,
  } = {}) {
    const {id} = await insertFleet(db, {name, timezone, cameraIntegration});
    const add = async (person: PersonSeed) => signIn(await seedPerson(db, id, person));
    const [dispatcher, hr, driver, otherDriver] = await Promise.all([
      add({name: 'Luis Ortega', role: 'Dispatcher'}),
      add({name: 'Hana Sato', role: 'HR'}),
      add({name: 'Maya Chen', role: 'Driver', externalId: 'D-001'}),
      add({name: 'Theo Brandt', role: 'Driver', externalId: 'D-002'}),
    ]);
    return {
      id,
      timezone,
      today: () => dateIn(timezone, clock.now()),
      add,
      dispatcher,
      hr,
      driver,
      otherDriver,
    };
  }

  const isJobPoolIdle = () => jobPool.idleCount === jobPool.totalCount && !jobPool.waitingCount;
  const hasRunnableJob = () =>
    db.first(sql`
      select from graphile_worker.jobs
      where run_at <= now() and locked_at is null and attempts < max_attempts
        and task_identifier = any(${jobs.map(job => job.name)})`);

  /** Runs the jobs that are due by the test clock, and those that they add. */
  async function runJobs() {
    await db.run(sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at between now() and ${clock.now()}),
        run_at => now())`);
    do {
      await runOnce(workerOptions(jobs, services, jobPool));
      // `runOnce` resolves before the last job's result is stored, which also unlocks its queue.
      await vi.waitUntil(isJobPoolIdle, {interval: 5, timeout: 20_000});
    } while (await hasRunnableJob());
  }

  return {
    url,
    services,
    db,
    mediaDir,
    clock,
    sms,
    push,
    texts,
    pushes,
    logLines,
    anonymous: createClient(url),
    withToken: (token: string) => createClient(url, token),
    createFleet,
    signIn,
    runJobs,
    startPeer,
  };
}
