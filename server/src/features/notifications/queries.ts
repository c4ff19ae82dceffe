import {ALERT_TTL_MS, type NotificationRecord, type PushMessage} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {empty, selectPage, sql, type Db, type PageQuery} from '../../platform/db';

const MAX_CATCH_UP_COUNT = 20;

/** The fields of a `PushMessage`, from the alias `notification`. */
export const messageColumns = sql`
  notification.id, notification.person_id, notification.kind, notification.title, notification.body,
  notification.subject, notification.subject_id, notification.created_at`;

/** True when the alias `person` is active and has not switched off the kind of `notification`. */
export const isDeliverable = sql`
  person.active and case notification.kind
    when 'route' then person.notify_route
    when 'safety' then person.notify_safety
    when 'hr' then person.notify_hr
    else true end`;

export function listNotifications(
  db: Db,
  {personId}: Caller,
  query: PageQuery & {unreadOnly?: boolean},
) {
  const select = sql`
    select ${messageColumns}, read_at from notifications notification
    where person_id = ${personId} ${query.unreadOnly ? sql`and read_at is null` : empty}`;
  return selectPage<NotificationRecord>(db, select, query, {by: ['createdAt', 'id']});
}

export async function countUnread(db: Db, {personId}: Caller) {
  const {count} = await db.one<{count: number}>(sql`
    select count(*) from notifications where person_id = ${personId} and read_at is null`);
  return count;
}

/**
 * The catch-up list, oldest first. It is a time window and not a cursor, because transactions commit
 * out of `created_at` order. The limit applies before the unread filter, so that reading one
 * notification never moves an older one into the list.
 */
export function listRecentUnread(db: Db, {personId, sessionId}: Caller, now: Date) {
  return db.all<PushMessage>(sql`
    select ${messageColumns}
    from (
      select * from notifications
      where person_id = ${personId} and created_at >= greatest(
        ${new Date(now.getTime() - ALERT_TTL_MS)},
        (select created_at from sessions where id = ${sessionId}))
      order by created_at desc, id desc limit ${MAX_CATCH_UP_COUNT}) notification
    join people person on person.id = ${personId}
    where notification.read_at is null and ${isDeliverable}
    order by notification.created_at, notification.id`);
}
