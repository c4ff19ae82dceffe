import {randomUUID} from 'node:crypto';
import {MINUTE_MS, otherSide, sideOf, type Message, type NewMessage} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {empty, sql, violates, type Database, type Db} from '../../platform/db';
import {notSignedIn} from '../../platform/errors';
import {announce} from '../../platform/live';
import {attachMedia} from '../media';
import {readableBy, readersOf, type ThreadIdentity} from './access';
import {notifyDesk, notifyDrivers} from './notifications';
import {identifyThread} from './queries';
import {columns, oneMoreMessage} from './sides';

/** After a notification, a thread raises no other for this long, unless it is read meanwhile. */
const QUIET_MS = MINUTE_MS;

const MEDIA_PURPOSES = {Dispatch: 'dispatch-thread', HR: 'hr-thread'} as const;

type Place = Pick<Message, 'seq' | 'sentAt'>;

interface Send {
  caller: Caller;
  message: Omit<Message, keyof Place>;
  now: Date;
}

/** Checks and stores in one statement. A quiet append gives way when a notification is due. */
async function append(db: Db, {caller, message, now}: Send, manner: 'quiet' | 'notifying') {
  const {id, threadId, senderId, clientId, body, attachmentKey} = message;
  const side = sideOf(caller.role);
  const {notifiedAt} = columns[otherSide(side)];
  const stored = await db.first<Place & ThreadIdentity>(sql`
    with advanced as (
      update threads thread set ${oneMoreMessage(side, now)}, awaiting_reply = ${side === 'driver'}
        ${manner === 'notifying' ? sql`, ${notifiedAt} = ${now}` : empty}
      where id = ${threadId} and ${readableBy(caller)}
        ${manner === 'quiet' ? sql`and ${notifiedAt} > ${new Date(now.getTime() - QUIET_MS)}` : empty}
        and exists (select from sessions where id = ${caller.sessionId} and expires_at > ${now})
        and not exists (select from messages where sender_id = ${senderId} and client_id = ${clientId})
      returning id, driver_id, kind, last_seq as seq, last_sent_at as sent_at),
    inserted as (
      insert into messages (id, thread_id, seq, sender_id, client_id, body, attachment_key, sent_at)
      select ${id}, id, seq, ${senderId}, ${clientId}, ${body}, ${attachmentKey}, sent_at from advanced)
    select * from advanced`);
  if (stored) {
    const data = {...message, seq: stored.seq, sentAt: stored.sentAt};
    announce(db, readersOf(caller.fleetId, stored), {type: 'message.new', data});
  }
  return stored;
}

async function appendAndNotify(tx: Db, send: Send) {
  const thread = await append(tx, send, 'notifying');
  const {caller, message, now} = send;
  if (!thread) return undefined;
  if (caller.role === 'Driver') await notifyDesk(tx, caller, thread, message.body, now);
  else await notifyDrivers(tx, [thread], message.body, now);
  return thread;
}

async function storeText(db: Database, send: Send) {
  return (await append(db, send, 'quiet')) ?? db.transaction(tx => appendAndNotify(tx, send));
}

function storePhoto(db: Database, send: Send, key: string) {
  return db.transaction(async tx => {
    const thread = (await append(tx, send, 'quiet')) ?? (await appendAndNotify(tx, send));
    if (!thread) return undefined;
    const attachment = {purpose: MEDIA_PURPOSES[thread.kind], driverId: thread.driverId};
    await attachMedia(tx, send.caller.personId, [key], attachment);
    return thread;
  });
}

/** For a send that stored nothing: the id of its earlier copy, or else why it is refused. */
async function earlierCopyOf(db: Db, {caller, message}: Send): Promise<string> {
  await identifyThread(db, caller, message.threadId);
  const earlier = await db.first<{id: string}>(sql`
    select id from messages where sender_id = ${message.senderId} and client_id = ${message.clientId}`);
  if (!earlier) throw notSignedIn();
  return earlier.id;
}

/** Stores a message once, however often it is sent, and answers its id after the commit. */
export async function sendMessage(db: Database, caller: Caller, sent: NewMessage, now: Date) {
  const message = {
    id: randomUUID(),
    threadId: sent.threadId,
    clientId: sent.clientId,
    senderId: caller.personId,
    senderName: caller.name,
    body: sent.body ?? '',
    attachmentKey: sent.attachmentKey ?? null,
    announcementId: null,
  };
  const send = {caller, message, now};
  try {
    const {attachmentKey} = message;
    const stored = await (attachmentKey
      ? storePhoto(db, send, attachmentKey)
      : storeText(db, send));
    if (stored) return message.id;
  } catch (error) {
    // Copies that race each other both pass the statement's check, and the index stops one.
    if (!violates(error, 'messages_sent_once')) throw error;
  }
  return earlierCopyOf(db, send);
}
