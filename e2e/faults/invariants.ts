import assert from 'node:assert/strict';
import {sql, type Db} from '../../server/src/platform/db';
import type {Write} from './workload';

export async function assertStoredExactlyOnce(db: Db, writes: Write[]) {
  const rows = await db.all<{clientId: string; photoCount: number}>(sql`
    select client_id, num_nonnulls(attachment_key) as photo_count from messages
    union all select client_id, 0 from inspections
    union all select client_id, 0 from bag_orders`);

  const actual = rows.map(({clientId, photoCount}) => `${clientId} with ${photoCount} photos`);
  const expected = writes.map(
    ({clientId, photos = []}) => `${clientId} with ${photos.length} photos`,
  );
  assert.deepEqual(actual.toSorted(), expected.toSorted());
}

export async function assertThreadOrder(db: Db, writes: Write[]) {
  const threads = await db.all<{driverId: string; kind: string; clientIds: string[]}>(sql`
    select driver_id, kind, array_agg(client_id order by seq) as client_ids
    from threads thread join messages on thread_id = thread.id group by thread.id`);

  for (const {driverId, kind, clientIds} of threads) {
    const expected = writes
      .filter(
        write =>
          write.kind === 'message' && write.driverId === driverId && write.payload.kind === kind,
      )
      .map(write => write.clientId);
    assert.deepEqual(clientIds, expected);
  }
}
