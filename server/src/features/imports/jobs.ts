import {DAY_MS} from '@vanside/contract';
import {sql} from '../../platform/db';
import type {Job} from '../../platform/jobs';

const PROBLEM_RETENTION_DAYS = 30;
const HISTORY_RETENTION_DAYS = 400;

export const deleteExpiredImportsJob: Job<unknown> = {
  name: 'delete-expired-imports',
  schedule: '*/30 * * * *',
  async run(_payload, {db, clock}) {
    const getCutoff = (days: number) => new Date(clock().getTime() - days * DAY_MS);
    await db.run(sql`delete from import_uploads where expires_at <= ${clock()}`);
    await db.run(sql`
      delete from import_problems using imports
      where imports.id = import_id and applied_at < ${getCutoff(PROBLEM_RETENTION_DAYS)}`);
    await db.run(sql`delete from imports where applied_at < ${getCutoff(HISTORY_RETENTION_DAYS)}`);
  },
};
