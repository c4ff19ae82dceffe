import {
  deskOf,
  type InboxFilter,
  type Message,
  type Page,
  type RouteQuery,
  type Thread,
  type routes,
} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {
  containing,
  empty,
  formatInstantColumn,
  selectPage,
  sql,
  type Db,
  type Sql,
} from '../../platform/db';
import {found} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {readableBy, type ThreadIdentity} from './access';

type ThreadRow = Thread & {recency: number};

const atDeskOf = ({role}: Caller) => sql`thread.kind = ${deskOf(role)}`;

const unreadCountFor = (caller: Caller) =>
  caller.role === 'Driver'
    ? sql`thread.driver_unread`
    : sql`case when ${atDeskOf(caller)} then thread.staff_unread else 0 end`;

const passing = (filter: InboxFilter, caller: Caller): Sql =>
  filter === 'unread'
    ? sql`${unreadCountFor(caller)} > 0`
    : sql`thread.awaiting_reply and ${atDeskOf(caller)}`;

/** Which message previews a thread, and from which character: a search shows the words it found. */
const previewed = (search?: string) =>
  search
    ? sql`
      select seq, strpos(lower(body), lower(${search})) - 20 as start from messages
      where thread_id = thread.id and body ilike ${containing(search)} order by seq desc limit 1`
    : sql`select null::int as seq, 1 as start`;

const selectThreads = (caller: Caller, now: Date, search?: string) => sql`
  select thread.id, thread.driver_id, thread.kind, thread.last_seq, thread.awaiting_reply,
    thread.driver_read_seq, thread.staff_read_seq, ${unreadCountFor(caller)} as unread_count,
    driver.name as driver_name, driver.phone as driver_phone,
    driver.active and driver.role = 'Driver' as driver_active,
    coalesce(-extract(epoch from thread.last_sent_at), 0) as recency,
    (select route_code from assignments
      where driver_id = thread.driver_id and date = ${dateIn(caller.timezone, now)}) as route_code,
    thread.kind = 'Dispatch' or exists (
      select from people where fleet_id = ${caller.fleetId} and role = 'HR' and active) as staffed,
    (select json_build_object(
        'seq', message.seq, 'senderId', sender.id, 'senderName', sender.name,
        'body', case when hit.start > 1 then '…' || substr(message.body, hit.start, 140)
          else left(message.body, 140) end,
        'hasPhoto', message.attachment_key is not null,
        'sentAt', ${formatInstantColumn('message.sent_at')})
      from messages message join people sender on sender.id = message.sender_id
      where message.thread_id = thread.id
        and message.seq = coalesce(hit.seq, thread.last_seq)) as preview
  from threads thread
  join people driver on driver.id = thread.driver_id and driver.fleet_id = thread.fleet_id
  left join lateral (${previewed(search)}) hit on true`;

const asThread = ({recency, ...thread}: ThreadRow): Thread => thread;

/** Threads in which nobody has written come last, by name, and only for those still driving. */
export async function listThreads(
  db: Db,
  caller: Caller,
  {driverId, kind, filter, search, ...paging}: RouteQuery<typeof routes.listThreads>,
  now: Date,
): Promise<Page<Thread>> {
  const threads = sql`
    ${selectThreads(caller, now, search)}
    where ${readableBy(caller, 'thread', driverId)}
      ${driverId ? empty : sql`and (thread.last_seq > 0 or driver.active and driver.role = 'Driver')`}
      ${kind ? sql`and thread.kind = ${kind}` : empty}
      ${filter ? sql`and ${passing(filter, caller)}` : empty}
      ${search ? sql`and (hit.seq is not null or strpos(lower(unaccent(driver.name)), lower(unaccent(${search}))) > 0)` : empty}`;
  const page = await selectPage<ThreadRow>(db, threads, paging, {
    by: ['recency', 'driverName', 'kind', 'id'],
    direction: 'asc',
  });
  return {...page, items: page.items.map(asThread)};
}

export async function getThread(db: Db, caller: Caller, id: string, now: Date): Promise<Thread> {
  const row = await db.first<ThreadRow>(sql`
    ${selectThreads(caller, now)} where thread.id = ${id} and ${readableBy(caller)}`);
  return asThread(found(row, 'thread'));
}

export async function identifyThread(db: Db, caller: Caller, id: string): Promise<ThreadIdentity> {
  const thread = await db.first<ThreadIdentity>(sql`
    select id, driver_id, kind from threads thread where id = ${id} and ${readableBy(caller)}`);
  return found(thread, 'thread');
}

export function countInbox(db: Db, caller: Caller) {
  return db.one<Record<InboxFilter, number>>(sql`
    select count(*) filter (where ${passing('unread', caller)}) as unread,
      count(*) filter (where ${passing('awaitingReply', caller)}) as awaiting_reply
    from threads thread where ${readableBy(caller)}`);
}

export async function listMessages(
  db: Db,
  caller: Caller,
  threadId: string,
  {after, before, ...paging}: RouteQuery<typeof routes.listMessages>,
): Promise<Page<Message>> {
  const messages = sql`
    select id, thread_id, seq, client_id, sender_id, body, attachment_key, announcement_id, sent_at,
      (select name from people where id = sender_id) as sender_name
    from messages
    where thread_id = (select id from threads thread where id = ${threadId} and ${readableBy(caller)})
      ${after === undefined ? empty : sql`and seq > ${after}`}
      ${before === undefined ? empty : sql`and seq < ${before}`}`;
  const page = await selectPage<Message>(db, messages, paging, {
    by: ['seq'],
    direction: after === undefined ? 'desc' : 'asc',
  });
  if (page.items.length === 0) await identifyThread(db, caller, threadId);
  return page;
}
