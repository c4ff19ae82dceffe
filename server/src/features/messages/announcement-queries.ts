import type {Announcement, AnnouncementRecipient} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {selectPage, sql, type Db, type PageQuery} from '../../platform/db';
import {found} from '../../platform/errors';
import {readableBy} from './access';

const selectAnnouncements = (caller: Caller) => sql`
  select announcement.id, announcement.kind, sender_id, sender.name as sender_name, audience, wave,
    body, sent_at, reach.*
  from announcements announcement
  join people sender on sender.id = sender_id
  cross join lateral (
    select count(*) as recipient_count,
      count(*) filter (where seq <= (select driver_read_seq from threads where id = thread_id)) as read_count
    from messages where announcement_id = announcement.id) reach
  where ${readableBy(caller, 'announcement')}`;

export const listAnnouncements = (db: Db, caller: Caller, paging: PageQuery) =>
  selectPage<Announcement>(db, selectAnnouncements(caller), paging, {by: ['sentAt', 'id']});

export async function getAnnouncement(db: Db, caller: Caller, id: string) {
  const announcement = await db.first<Announcement>(sql`
    ${selectAnnouncements(caller)} and announcement.id = ${id}`);
  return found(announcement, 'announcement');
}

export async function listRecipients(db: Db, caller: Caller, id: string, paging: PageQuery) {
  const recipients = sql`
    select thread_id, driver_id, driver.name as driver_name, driver.phone as driver_phone,
      seq <= driver_read_seq as has_read
    from messages
    join threads thread on thread.id = thread_id
    join people driver on driver.id = driver_id
    where announcement_id = ${id} and ${readableBy(caller)}`;
  const page = await selectPage<AnnouncementRecipient>(db, recipients, paging, {
    by: ['hasRead', 'driverName', 'driverId'],
    direction: 'asc',
  });
  if (page.items.length === 0) await getAnnouncement(db, caller, id);
  return page;
}
