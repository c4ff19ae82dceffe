import {MINUTE_MS, otherSide, sideOf, type Message, type Role} from '@vanside/contract';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Caller} from '../../platform/caller';
import {empty, sql, type Db} from '../../platform/db';
import {announce} from '../../platform/live';
import {readableBy, readersOf, type ThreadIdentity} from './access';
import {columns, oneMoreMessage} from './sides';

/** After a notification, a thread raises no other for this long, unless it is read meanwhile. */
const NOTIFICATION_COOLDOWN_MS = MINUTE_MS;

/** `silent` appends only during the thread's cooldown. `notifying` starts a new cooldown. */
type AppendMode = 'silent' | 'notifying';

export interface Send {
  caller: Caller;
  message: Omit<Message, 'seq' | 'sentAt'>;
  now: Date;
}

type AppendedRow = ThreadIdentity & Pick<Message, 'seq' | 'sentAt'> & {messageId: string};

function buildAppendStatement(sends: Send[], role: Role, now: Date, mode: AppendMode) {
  const side = sideOf(role);
  const {notifiedAt} = columns[otherSide(side)];
  const cooldownStart = new Date(now.getTime() - NOTIFICATION_COOLDOWN_MS);
  const rows = sends.map(({caller: {fleetId, sessionId}, message}) => ({
    ...message,
    fleetId,
    sessionId,
  }));
  const sender = {role, personId: sql`"senderId"`, fleetId: sql`"fleetId"`};

  return sql`
    with accepted as (
      select send.* from json_to_recordset(${JSON.stringify(rows)}) as send(id uuid, "threadId" uuid,
        "senderId" uuid, "clientId" uuid, body text, "attachmentKey" uuid, "fleetId" uuid, "sessionId" uuid),
      lateral (
        select from threads thread
        where thread.id = "threadId" and ${readableBy(sender)}
          ${mode === 'silent' ? sql`and ${notifiedAt} > ${cooldownStart}` : empty}
          and exists (select from sessions where id = "sessionId" and expires_at > ${now})
          and not exists (select from messages where sender_id = "senderId" and client_id = "clientId")
        for no key update) locked_thread),
    advanced as (
      update threads set ${oneMoreMessage(side, now)}, awaiting_reply = ${side === 'driver'}
        ${mode === 'notifying' ? sql`, ${notifiedAt} = ${now}` : empty}
      where id = any(array(select "threadId" from accepted))
      returning id, driver_id, kind, last_seq as seq, last_sent_at as sent_at),
    inserted as (
      insert into messages (id, thread_id, seq, sender_id, client_id, body, attachment_key, sent_at)
      select accepted.id, "threadId", seq, "senderId", "clientId", body, "attachmentKey", sent_at
      from accepted join advanced on advanced.id = "threadId")
    select advanced.*, accepted.id as message_id
    from accepted join advanced on advanced.id = "threadId"`;
}

/**
 * Authorizes and stores `sends`, whose callers share a role, in one statement. Returns each send's
 * thread, or undefined if it was not stored. At most one send per thread is stored.
 */
export async function appendMessages(db: Db, sends: readonly Send[], mode: AppendMode) {
  const [firstSend] = sends;
  if (!firstSend) return [];
  const getThreadId = ({message}: Send) => message.threadId;
  // Threads are locked in id order, so that concurrent batches cannot deadlock.
  const batch = sortBy(uniqBy(sends, getThreadId), [getThreadId]);
  const rows = await db.all<AppendedRow>(
    buildAppendStatement(batch, firstSend.caller.role, firstSend.now, mode),
  );

  const rowsByMessageId = new Map(rows.map(row => [row.messageId, row]));
  for (const {caller, message} of batch) {
    const row = rowsByMessageId.get(message.id);
    if (!row) continue;
    const data = {...message, seq: row.seq, sentAt: row.sentAt};
    announce(db, readersOf(caller.fleetId, row), {type: 'message.new', data});
  }
  return sends.map(({message}) => rowsByMessageId.get(message.id));
}
