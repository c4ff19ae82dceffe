import {randomUUID} from 'node:crypto';
import type {NewMessage} from '@vanside/contract';
import DataLoader from 'dataloader';
import {memoize} from 'es-toolkit';
import type {Caller} from '../../platform/caller';
import {sql, violates, type Database, type Db} from '../../platform/db';
import {notSignedIn} from '../../platform/errors';
import {attachMedia} from '../media';
import {appendMessages, type Send} from './append';
import {notifyDesk, notifyDrivers} from './notifications';
import {identifyThread} from './queries';

const MAX_BATCH_SIZE = 100;
const MEDIA_PURPOSES = {Dispatch: 'dispatch-thread', HR: 'hr-thread'} as const;

/** Racing duplicates both pass the statement's check, and the unique index then rejects one. */
function ignoreDuplicateError(error: unknown): undefined {
  if (!violates(error, 'messages_sent_once')) throw error;
}

/** Sends that arrive in one event loop iteration share a statement and a commit. */
function createBatchAppender(db: Database) {
  async function appendBatch(sends: readonly Send[]) {
    const threads = await appendMessages(db, sends, 'silent').catch(ignoreDuplicateError);
    return sends.map((_send, index) => threads?.[index]);
  }
  return new DataLoader(appendBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: run => setImmediate(run),
  });
}

const getBatchAppenders = memoize((db: Database) => ({
  Driver: createBatchAppender(db),
  Dispatcher: createBatchAppender(db),
  HR: createBatchAppender(db),
}));

async function appendAndNotify(tx: Db, send: Send) {
  const [thread] = await appendMessages(tx, [send], 'notifying');
  const {caller, message, now} = send;
  if (!thread) return undefined;
  if (caller.role === 'Driver') await notifyDesk(tx, caller, thread, message.body, now);
  else await notifyDrivers(tx, [thread], message.body, now);
  return thread;
}

async function storeText(db: Database, send: Send) {
  const thread = await getBatchAppenders(db)[send.caller.role].load(send);
  return thread ?? db.transaction(tx => appendAndNotify(tx, send));
}

function storePhoto(db: Database, send: Send, key: string) {
  return db.transaction(async tx => {
    const [threadInCooldown] = await appendMessages(tx, [send], 'silent');
    const thread = threadInCooldown ?? (await appendAndNotify(tx, send));
    if (!thread) return undefined;
    const attachment = {purpose: MEDIA_PURPOSES[thread.kind], driverId: thread.driverId};
    await attachMedia(tx, send.caller.personId, [key], attachment);
    return thread;
  });
}

/** For a send that stored nothing: returns the id of its duplicate, or throws the refusal. */
async function requireDuplicateId(db: Db, {caller, message}: Send): Promise<string> {
  await identifyThread(db, caller, message.threadId);
  const duplicate = await db.first<{id: string}>(sql`
    select id from messages where sender_id = ${message.senderId} and client_id = ${message.clientId}`);
  if (!duplicate) throw notSignedIn();
  return duplicate.id;
}

/** Stores one message per `clientId`, and returns its id after the commit. */
export async function sendMessage(db: Database, caller: Caller, input: NewMessage, now: Date) {
  const {threadId, clientId, attachmentKey = null} = input;
  const message = {
    id: randomUUID(),
    threadId,
    clientId,
    senderId: caller.personId,
    senderName: caller.name,
    body: input.body ?? '',
    attachmentKey,
    announcementId: null,
  };
  const send = {caller, message, now};
  const pendingStore = attachmentKey ? storePhoto(db, send, attachmentKey) : storeText(db, send);
  const thread = await pendingStore.catch(ignoreDuplicateError);
  return thread ? message.id : requireDuplicateId(db, send);
}
