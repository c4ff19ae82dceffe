import {
  deskOf,
  type AnnouncementAudience,
  type Message,
  type NewAnnouncement,
} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {empty, sql, type Database, type Db} from '../../platform/db';
import {invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {announce} from '../../platform/live';
import {readersOf} from './access';
import {notifyDrivers} from './notifications';
import {oneMoreMessage} from './sides';

const driversWithRoutes = ({fleetId, timezone}: Caller, now: Date) => sql`
  people driver
  left join assignments route on route.driver_id = driver.id and route.fleet_id = driver.fleet_id
    and route.date = ${dateIn(timezone, now)}
  where driver.fleet_id = ${fleetId} and driver.role = 'Driver' and driver.active`;

export function listAudiences(db: Db, caller: Caller, now: Date) {
  return db.all<AnnouncementAudience & {driverCount: number}>(sql`
    with drivers as (select route.shift_start, route.wave from ${driversWithRoutes(caller, now)})
    select audience, wave, driver_count from (
      select 'Everyone' as audience, null as wave, count(*) as driver_count, null::time as starts
      from drivers
      union all
      select 'Routed', null, count(shift_start), null from drivers
      union all
      select 'Wave', wave, count(*), min(shift_start) from drivers where wave <> '' group by wave
    ) audiences
    where driver_count > 0 order by audience, starts, wave`);
}

/** An announcement answers nobody, so a thread that awaited a reply still does. */
async function deliverCopies(tx: Db, caller: Caller, id: string, sent: NewAnnouncement, now: Date) {
  const kind = deskOf(caller.role);
  const copies = await tx.all<Omit<Message, 'senderName'> & {driverId: string}>(sql`
    with chosen as (
      select id from threads
      where kind = ${kind} and driver_id in (
        select driver.id from ${driversWithRoutes(caller, now)}
          ${sent.audience === 'Routed' ? sql`and route.id is not null` : empty}
          ${sent.audience === 'Wave' ? sql`and route.wave = ${sent.wave}` : empty})
      -- Locked in one order, so that two announcements can't deadlock.
      order by id for no key update),
    advanced as (
      update threads set ${oneMoreMessage('staff', now)} where id in (select id from chosen)
      returning id, driver_id, last_seq, last_sent_at),
    inserted as (
      insert into messages (thread_id, seq, sender_id, client_id, body, announcement_id, sent_at)
      select id, last_seq, ${caller.personId}, gen_random_uuid(), ${sent.body}, ${id}, last_sent_at
      from advanced
      returning id, thread_id, seq, client_id, sender_id, body, attachment_key, announcement_id, sent_at)
    select inserted.*, advanced.driver_id from inserted join advanced on advanced.id = inserted.thread_id`);
  if (copies.length === 0) throw invalid('No driver is in that group today.', 'audience');

  for (const {driverId, ...copy} of copies) {
    const data = {...copy, senderName: caller.name};
    announce(tx, readersOf(caller.fleetId, {driverId, kind}), {type: 'message.new', data});
  }
  const threads = copies.map(({threadId, driverId}) => ({id: threadId, driverId, kind}));
  await notifyDrivers(tx, threads, sent.body, now);
}

export function sendAnnouncement(db: Database, caller: Caller, sent: NewAnnouncement, now: Date) {
  const {clientId, audience, wave, body} = sent;
  return db.transaction(async tx => {
    const isNew = await tx.run(sql`
      insert into announcements (fleet_id, kind, sender_id, client_id, audience, wave, body, sent_at)
      values (${caller.fleetId}, ${deskOf(caller.role)}, ${caller.personId}, ${clientId},
        ${audience}, ${audience === 'Wave' ? wave : null}, ${body}, ${now})
      on conflict (sender_id, client_id) do nothing`);
    const {id} = await tx.one<{id: string}>(sql`
      select id from announcements where sender_id = ${caller.personId} and client_id = ${clientId}`);
    if (isNew) await deliverCopies(tx, caller, id, sent, now);
    return {id, isReplay: !isNew};
  });
}
