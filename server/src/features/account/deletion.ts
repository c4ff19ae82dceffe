import {MINUTE_MS, TOPICS} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {found} from '../../platform/errors';
import {enqueue, type Job} from '../../platform/jobs';
import {announceChange, staffAnd} from '../../platform/live';
import {recordChanges, type Actor} from '../change-log';
import {anonymiseDocuments} from '../documents';
import {deleteImportedPersonData} from '../imports';
import {discardMedia} from '../media';
import {lockRoster, rememberDeletedAccount} from '../people';
import {clearSignInLock, endSessionsOf} from '../sign-in';
import {createRedactor} from './redaction';
import {redactRetainedRecords} from './retained-records';
import {deleteUpcomingRoutes} from './upcoming-routes';

interface Identity {
  id: string;
  fleetId: string;
  timezone: string;
  name: string;
  phone: string | null;
  externalId: string | null;
}

// Longer than any in-flight request can last.
const SWEEP_DELAY_MS = 10 * MINUTE_MS;

async function deletePersonalRecords(tx: Db, personId: string) {
  await tx.run(sql`delete from threads where driver_id = ${personId}`);
  await tx.run(sql`delete from weekly_scores where driver_id = ${personId}`);
  await tx.run(sql`delete from safety_events where driver_id = ${personId}`);
  await tx.run(
    sql`delete from notifications where person_id = ${personId} or about_person_id = ${personId}`,
  );
  await tx.run(sql`delete from webhook_deliveries where person_id = ${personId}`);
  await tx.run(sql`update inspections set location = null where driver_id = ${personId}`);
  await tx.run(sql`
    delete from hr_requests where driver_id = ${personId} and (type, status) <> ('TimeOff', 'Approved')`);
  await tx.run(
    sql`update hr_requests set reason = '', reviewer_comment = null where driver_id = ${personId}`,
  );
  await discardMedia(
    tx,
    sql`driver_id = ${personId} and purpose not in ('inspection', 'signature')
      or uploader_id = ${personId} and purpose is null`,
  );
}

/** Deletes rows that a request racing the deletion committed after it. */
export const sweepDeletedAccountJob: Job<{personId: string}> = {
  name: 'sweep-deleted-account',
  run: ({personId}, {db}) => db.transaction(tx => deletePersonalRecords(tx, personId)),
};

export async function deleteAccount(
  tx: Db,
  actor: Actor,
  personId: string,
  {secret, now}: {secret: string; now: Date},
) {
  await lockRoster(tx, actor.fleetId);
  const person = found(
    await tx.first<Identity>(sql`
      select id, fleet_id, name, phone, external_id,
        (select timezone from fleets where id = people.fleet_id)
      from people
      where id = ${personId} and fleet_id = ${actor.fleetId} and deleted_at is null for update`),
    'account',
  );

  await endSessionsOf(tx, [personId]);
  await deleteImportedPersonData(tx, personId);
  await rememberDeletedAccount(tx, secret, person);
  if (person.phone) await clearSignInLock(tx, secret, person.phone);
  await tx.run(sql`
    update fleets set dispatch_phone = null where id = ${actor.fleetId} and dispatch_phone = ${person.phone}`);
  await tx.run(sql`
    update people set
      name = case role when 'Driver' then 'Former driver' else 'Former staff' end,
      phone = null, external_id = null, payroll_id = null, push_token = null, auth_sub = null,
      active = false, deleted_at = ${now}
    where id = ${personId}`);

  await deletePersonalRecords(tx, personId);
  await deleteUpcomingRoutes(tx, person, now);
  const redactText = createRedactor(person);
  await anonymiseDocuments(tx, personId, redactText, now);
  await redactRetainedRecords(tx, personId, redactText);

  const runAt = new Date(now.getTime() + SWEEP_DELAY_MS);
  await enqueue(tx, sweepDeletedAccountJob, [{payload: {personId}, runAt}]);
  await recordChanges(tx, actor, [{action: 'person.deleted', personId}], now);
  announceChange(tx, staffAnd(actor.fleetId), ...TOPICS);
}
