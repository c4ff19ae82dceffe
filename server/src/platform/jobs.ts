import {Logger as WorkerLogger, type RunnerOptions} from 'graphile-worker';
import type pg from 'pg';
import {sql, type Db} from './db';
import type {Services} from './services';

export interface Job<Payload> {
  name: string;
  /** Each retry waits e^attempt seconds, up to about six hours. The default is 25 attempts. */
  maxAttempts?: number;
  /** A crontab pattern in UTC, for a job that runs by itself. */
  schedule?: string;
  /** May run more than once, so it must be safe to repeat. Throwing asks for a retry. */
  run: (
    payload: Payload,
    services: Services,
    attempt: {number: number; isLast: boolean},
  ) => Promise<void>;
}

export interface JobOrder<Payload> {
  /** Ids, never personal data: a job can outlive the account it was for. */
  payload: Payload;
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  key?: string;
  /** Jobs with the same `queueName` run one at a time. */
  queueName?: string;
}

/** Adds jobs in the caller's transaction, so that they exist exactly when their cause does. */
export async function enqueue<Payload>(db: Db, job: Job<Payload>, orders: JobOrder<Payload>[]) {
  if (orders.length === 0) return;
  const specs = orders.map(({payload, runAt, key, queueName}) => ({
    identifier: job.name,
    payload,
    run_at: runAt,
    job_key: key,
    queue_name: queueName,
    max_attempts: job.maxAttempts,
  }));
  await db.run(sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})))`);
}

export function workerOptions(
  jobs: Job<never>[],
  services: Services,
  pgPool: pg.Pool,
): RunnerOptions {
  const taskList: RunnerOptions['taskList'] = {};
  for (const {name, run} of jobs) {
    taskList[name] = async (payload, {job}) => {
      try {
        await run(payload as never, services, {
          number: job.attempts,
          isLast: job.attempts >= job.max_attempts,
        });
      } catch (err) {
        services.log.warn({err, job: name, attempt: job.attempts}, 'job failed');
        throw err;
      }
    };
  }
  // The worker's own lines quote error messages whole; ours above go through the log's filter.
  const logger = new WorkerLogger(() => () => undefined);
  return {pgPool, taskList, logger, noHandleSignals: true};
}
