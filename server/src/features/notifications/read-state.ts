import type {NotificationSubject} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Db, type Sql} from '../../platform/db';
import {found} from '../../platform/errors';
import {announce, only, type Audience} from '../../platform/live';

// Bounds the frame size. The ids only serve to clear a phone's notification tray.
const MAX_IDS_PER_FRAME = 100;

async function markReadWhere(db: Db, condition: Sql, now: Date) {
  const recipients = await db.all<{personId: string; ids: string[]}>(sql`
    with marked as (
      update notifications set read_at = ${now} where read_at is null and ${condition}
      returning id, person_id, created_at)
    select person_id, json_agg(id order by created_at desc) as ids from marked group by person_id`);
  for (const {personId, ids} of recipients) {
    const data = {ids: ids.slice(0, MAX_IDS_PER_FRAME)};
    announce(db, only(personId), {type: 'notification.read', data});
  }
}

export async function markNotificationRead(db: Db, {personId}: Caller, id: string, now: Date) {
  const condition = sql`id = ${id} and person_id = ${personId}`;
  found(await db.first(sql`select id from notifications where ${condition}`), 'notification');
  await markReadWhere(db, condition, now);
}

export function markAllNotificationsRead(db: Db, {personId}: Caller, now: Date) {
  return markReadWhere(db, sql`person_id = ${personId}`, now);
}

/** Marks the notifications that `audience` has about one record as read, once it is dealt with. */
export function markSubjectRead(
  db: Db,
  {personIds = [], fleet}: Audience,
  {subject, subjectId}: {subject: NotificationSubject; subjectId: string},
  now: Date,
) {
  const recipientIds = sql`
    ${personIds}::uuid[] || array(
      select id from people where fleet_id = ${fleet?.id} and role = any(${fleet?.roles}))`;
  return markReadWhere(
    db,
    sql`person_id = any(${recipientIds}) and subject = ${subject} and subject_id = ${subjectId}`,
    now,
  );
}
