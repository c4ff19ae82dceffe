import {isOnlooker, sideOf} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {announceChange} from '../../platform/live';
import {readersOf} from './access';
import {identifyThread} from './queries';
import {columns} from './sides';

/** The mark only moves forward, so receipts may come late, twice or from several phones. */
export async function markRead(db: Db, caller: Caller, threadId: string, seq: number) {
  const thread = await identifyThread(db, caller, threadId);
  if (isOnlooker(caller.role, thread.kind)) return;

  const side = sideOf(caller.role);
  const {readSeq, unread, notifiedAt} = columns[side];
  // Subtracting, where a recount would not, stays right when a send commits during the statement.
  const moved = await db.run(sql`
    update threads thread set ${readSeq} = reached.seq, ${notifiedAt} = null,
      ${unread} = ${unread} - (
        select count(*) from messages
        where thread_id = thread.id and seq > ${readSeq} and seq <= reached.seq
          and (sender_id = thread.driver_id) = ${side === 'staff'})
    from (select least(last_seq, ${seq}) as seq from threads where id = ${threadId}) reached
    where thread.id = ${threadId} and ${readSeq} < reached.seq`);
  if (moved) announceChange(db, readersOf(caller.fleetId, thread), 'threads');
}

/** A "thanks" needs no answer. A thread that has gone on past `seq` keeps waiting for one. */
export async function waiveReply(db: Db, caller: Caller, threadId: string, seq: number) {
  const thread = await identifyThread(db, caller, threadId);
  await db.run(sql`
    update threads set awaiting_reply = false where id = ${threadId} and last_seq <= ${seq}`);
  announceChange(db, readersOf(caller.fleetId, thread), 'threads');
}
