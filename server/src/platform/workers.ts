import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseCronItems, run, type Runner, type WorkerEvents} from 'graphile-worker';
import {openPool, sql} from './db';
import {workerOptions, type Job} from './jobs';
import type {Services} from './services';

const CONCURRENCY = 8;
const POOL_SIZE = 3;
const RESTART_DELAY_MS = 1_000;

/** graphile-worker would leave a killed process's jobs locked for 4 hours. No job runs 10 minutes. */
export const releaseStaleLocksJob: Job<unknown> = {
  name: 'release-stale-locks',
  schedule: '* * * * *',
  async run(_payload, {db, clock}) {
    await db.run(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < ${clock()}::timestamptz - interval '10 minutes'))`);
  },
};

export function startWorkers(jobs: Job<never>[], services: Services) {
  const pool = openPool(services.settings.databaseUrl, POOL_SIZE);
  const cronItems = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule}] : [],
  );
  let workerPoolId = '';
  let isStopping = false;
  let currentRunner: Promise<Runner>;

  async function startRunner() {
    // Unlocks the jobs that the previous runner could not mark as completed.
    await services.db.run(sql`select graphile_worker.force_unlock_workers(${[workerPoolId]})`);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => (workerPoolId = workerPool.id));
    return run({
      ...workerOptions(jobs, services, pool),
      events,
      concurrency: CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
      // A failed batched completion ends the runner; an unbatched one would crash the process.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    });
  }

  async function runUntilStopped() {
    while (!isStopping) {
      currentRunner = startRunner();
      await currentRunner
        .then(runner => runner.promise)
        .catch((err: unknown) => services.log.error({err}, 'job runner failed'));
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const runLoopPromise = runUntilStopped();

  return {
    async stop() {
      isStopping = true;
      // `runner.stop` rejects if the runner has already exited.
      await Promise.allSettled([currentRunner.then(runner => runner.stop()), runLoopPromise]);
      await pool.end();
    },
  };
}
