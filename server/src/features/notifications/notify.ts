import type {NotificationKind, NotificationSubject, PushMessage, Role} from '@vanside/contract';
import {sql, type Db, type Sql} from '../../platform/db';
import {announce, only} from '../../platform/live';
import {enqueuePushes} from './jobs';
import {isDeliverable, messageColumns} from './queries';

/** `title` and `body` are displayed on a lock screen, so they carry no HR or discipline detail. */
export interface Notice {
  kind: NotificationKind;
  title: string;
  body: string;
  subject: NotificationSubject;
  subjectId: string | null;
  /** The person whom the text names or quotes. Deleting their account deletes the notification. */
  aboutPersonId?: string;
}

const noticeRecord = sql`notification(
  "personId" uuid, kind text, title text, body text, subject text, "subjectId" text, "aboutPersonId" uuid)`;

/** `source` is a from-list that pairs each `notification` with its recipient, `person`. */
async function insertAndDeliver(tx: Db, source: Sql, now: Date) {
  const inserted = await tx.all<PushMessage & {hasPushToken: boolean}>(sql`
    insert into notifications as notification (
      person_id, kind, title, body, subject, subject_id, about_person_id, created_at)
    select person.id, kind, title, body, subject, "subjectId", "aboutPersonId", ${now}
    from ${source} where ${isDeliverable}
    returning ${messageColumns},
      (select push_token is not null from people where id = notification.person_id) as has_push_token`);

  const pushIds: string[] = [];
  for (const {hasPushToken, ...message} of inserted) {
    announce(tx, only(message.personId), {type: 'notification.new', data: message});
    if (hasPushToken) pushIds.push(message.id);
  }
  await enqueuePushes(tx, pushIds);
  return inserted.map(({personId}) => personId);
}

/**
 * Call it once, in the transaction that caused `notices`. A recipient who is inactive, or has the
 * kind switched off, gets no row, which silences every delivery path. Returns the ids of the people
 * who were notified.
 */
export async function notify(tx: Db, notices: (Notice & {personId: string})[], now: Date) {
  if (notices.length === 0) return [];
  // `limit 1` forces an index lookup per notice: the planner cannot estimate a JSON row count.
  const source = sql`
    json_to_recordset(${JSON.stringify(notices)}) as ${noticeRecord},
    lateral (select * from people where id = notification."personId" limit 1) person`;
  return insertAndDeliver(tx, source, now);
}

/** As `notify`, for everyone in the fleet who has one of `roles`. */
export async function notifyStaff(
  tx: Db,
  fleetId: string,
  roles: readonly Role[],
  notice: Notice,
  now: Date,
) {
  const source = sql`
    json_to_record(${JSON.stringify(notice)}) as ${noticeRecord}
    join people person on person.fleet_id = ${fleetId} and person.role = any(${roles})`;
  await insertAndDeliver(tx, source, now);
}
