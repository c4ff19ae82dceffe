import type {NotificationKind, NotificationSubject, Role} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';

/** Title and body show on a lock screen, so they carry no HR or discipline detail. */
export interface Notice {
  kind: NotificationKind;
  title: string;
  body: string;
  subject: NotificationSubject;
  subjectId: string | null;
  /** Whom the text names or quotes, so that it goes when their account does. */
  aboutPersonId?: string;
}

/** Call it in the transaction that caused the notices, once for all of them. */
export async function notify(tx: Db, notices: (Notice & {personId: string})[], now: Date) {
  if (notices.length === 0) return;
  await tx.run(sql`
    insert into notifications (person_id, kind, title, body, subject, subject_id, about_person_id, created_at)
    select notice.*, ${now} from json_to_recordset(${JSON.stringify(notices)}) as notice(
      "personId" uuid, kind text, title text, body text, subject text, "subjectId" uuid, "aboutPersonId" uuid)`);
}

export async function notifyStaff(
  tx: Db,
  fleetId: string,
  roles: readonly Role[],
  notice: Notice,
  now: Date,
) {
  const staff = await tx.all<{personId: string}>(sql`
    select id as person_id from people where fleet_id = ${fleetId} and role = any(${roles}) and active`);
  await notify(
    tx,
    staff.map(person => ({...notice, ...person})),
    now,
  );
}
