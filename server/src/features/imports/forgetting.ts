import {DAY_MS} from '@vanside/contract';
import {containing, sql, type Db, type Sql} from '../../platform/db';
import type {Job} from '../../platform/jobs';

const PROBLEM_DAYS = 30;
const HISTORY_DAYS = 400;
const LOCAL_DIGITS = 7;

interface Identity {
  fleetId: string;
  name: string;
  phone: string | null;
  externalId: string | null;
  payrollId: string | null;
}

/**
 * Removes a person from all that imports keep. Call it in the transaction that deletes the account,
 * before their row loses its name. A file may spell them in any way, so it errs towards too much.
 */
export async function forgetInImports(tx: Db, personId: string): Promise<void> {
  const {fleetId, name, phone, externalId, payrollId} = await tx.one<Identity>(sql`
    select fleet_id, name, phone, external_id, payroll_id from people where id = ${personId}`);
  const traces = [...name.split(/[\s,-]+/), externalId, payrollId].flatMap(trace =>
    trace && trace.length > 1 ? containing(trace) : [],
  );
  const digits = phone && containing(phone.slice(-LOCAL_DIGITS));
  const mentions = (text: Sql) => sql`(
    unaccent(${text}) ilike any(select unaccent(trace) from unnest(${traces}::text[]) trace)
    or regexp_replace(${text}, '[^0-9]', '', 'g') like ${digits})`;

  await tx.run(sql`delete from import_uploads where fleet_id = ${fleetId}`);
  await tx.run(
    sql`delete from import_matches where fleet_id = ${fleetId} and driver_id = ${personId}`,
  );
  await tx.run(sql`
    delete from import_problems where fleet_id = ${fleetId}
      and (driver_id = ${personId} or ${mentions(sql`concat(title, ' ', problem)`)})`);
  await tx.run(sql`
    update imports set file_name = 'A file'
    where fleet_id = ${fleetId} and ${mentions(sql`file_name`)}`);
}

export const clearOldImports: Job<unknown> = {
  name: 'clear-old-imports',
  schedule: '*/30 * * * *',
  async run(_payload, {db, clock}) {
    const daysAgo = (days: number) => new Date(clock().getTime() - days * DAY_MS);
    await db.run(sql`delete from import_uploads where expires_at <= ${clock()}`);
    await db.run(sql`
      delete from import_problems using imports
      where imports.id = import_id and applied_at < ${daysAgo(PROBLEM_DAYS)}`);
    await db.run(sql`delete from imports where applied_at < ${daysAgo(HISTORY_DAYS)}`);
  },
};
