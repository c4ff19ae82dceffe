import {isOnlooker, sideOf} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Database, type Db} from '../../platform/db';
import {announceChange, only, type Audience} from '../../platform/live';
import {markSubjectRead} from '../notifications';
import {readersOf} from './access';
import {identifyThread} from './queries';
import {columns} from './sides';

/** The people who share the caller's read position: a driver, or all staff of one role. */
const getSideAudience = ({role, personId, fleetId}: Caller): Audience =>
  role === 'Driver' ? only(personId) : {fleet: {id: fleetId, roles: [role]}};

/** Returns undefined when the read position is already at or past `seq`. */
function advanceReadSeq(db: Db, caller: Caller, threadId: string, seq: number) {
  const side = sideOf(caller.role);
  const {readSeq, unread, notifiedAt} = columns[side];
  // A decrement, unlike a recount, stays correct when a send commits during the statement. It
  // miscounts only what a former driver sent as staff, which `greatest` and the reset to 0 absorb.
  return db.first<{unreadCount: number}>(sql`
    update threads thread set ${readSeq} = target.seq, ${notifiedAt} = null,
      ${unread} = case when target.seq = last_seq then 0 else greatest(0, ${unread} - (
        select count(*) from messages
        where thread_id = thread.id and seq > ${readSeq} and seq <= target.seq
          and (sender_id = thread.driver_id) = ${side === 'staff'})) end
    from (select least(last_seq, ${seq}) as seq from threads where id = ${threadId}) target
    where thread.id = ${threadId} and ${readSeq} < target.seq
    returning ${unread} as unread_count`);
}

/** The read position is monotonic, so late, duplicate and concurrent receipts are safe. */
export async function markThreadRead(
  db: Database,
  caller: Caller,
  {threadId, seq}: {threadId: string; seq: number},
  now: Date,
) {
  const thread = await identifyThread(db, caller, threadId);
  if (isOnlooker(caller.role, thread.kind)) return;

  // The row lock blocks sends until the commit, so a newer message's notification stays unread.
  await db.transaction(async tx => {
    const updated = await advanceReadSeq(tx, caller, threadId, seq);
    if (!updated) return;
    announceChange(tx, readersOf(caller.fleetId, thread), 'threads');
    if (updated.unreadCount > 0) return;
    const subject = {subject: 'thread', subjectId: threadId} as const;
    await markSubjectRead(tx, getSideAudience(caller), subject, now);
  });
}

/** A "thanks" needs no answer. A thread that has gone on past `seq` keeps waiting for one. */
export async function waiveReply(db: Db, caller: Caller, threadId: string, seq: number) {
  const thread = await identifyThread(db, caller, threadId);
  await db.run(sql`
    update threads set awaiting_reply = false where id = ${threadId} and last_seq <= ${seq}`);
  announceChange(db, readersOf(caller.fleetId, thread), 'threads');
}
