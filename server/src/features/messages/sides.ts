import {otherSide, type ThreadSide} from '@vanside/contract';
import {raw, sql, type Sql} from '../../platform/db';

const columnsFor = (side: ThreadSide) => ({
  readSeq: raw(`${side}_read_seq`),
  unread: raw(`${side}_unread`),
  notifiedAt: raw(`${side}_notified_at`),
});

/** The columns of `threads` that each side has of its own. */
export const columns = {driver: columnsFor('driver'), staff: columnsFor('staff')};

/**
 * What one more message from this side sets in its thread. The row's lock makes senders take
 * turns, and an insert that fails undoes the update, so `seq` has no gaps and commits in order.
 */
export function oneMoreMessage(from: ThreadSide, now: Date): Sql {
  const {unread} = columns[otherSide(from)];
  return sql`last_seq = last_seq + 1, last_sent_at = greatest(last_sent_at, ${now}),
    ${unread} = ${unread} + 1`;
}
