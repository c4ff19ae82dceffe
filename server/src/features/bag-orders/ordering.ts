import type {BagOrder, NewBagOrder} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {conflict, found, invalid} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import {listBagTypes} from './bag-types';
import {findOrder, isOpen, orderColumns} from './queries';

const announceOwn = (db: Db, {fleetId, personId}: Caller) =>
  announceChange(db, staffAnd(fleetId, [personId]), 'bag-orders');

/**
 * Answers nothing for a replay, or when a type is not the fleet's. A retired type still counts,
 * since the order may have waited on a phone from before it was retired.
 */
function insertOrder(db: Db, caller: Caller, {clientId, counts, note}: NewBagOrder, now: Date) {
  return db.first<BagOrder>(sql`
    insert into bag_orders as bag_order (fleet_id, driver_id, client_id, counts, note, created_at, lines)
    select ${caller.fleetId}, ${caller.personId}, ${clientId}, jsonb_object_agg(key, count),
      ${note}, ${now},
      jsonb_agg(
        jsonb_build_object('key', key, 'name', name, 'drawing', drawing, 'count', count)
        order by position) filter (where count <> '0')
    from jsonb_each(${JSON.stringify(counts)}) asked(key, count) join bag_types using (key)
    where fleet_id = ${caller.fleetId}
    having count(*) = ${Object.keys(counts).length}
    on conflict (driver_id, client_id) do nothing
    returning ${orderColumns}`);
}

export async function placeOrder(db: Db, caller: Caller, wanted: NewBagOrder, now: Date) {
  const order = await insertOrder(db, caller, wanted, now);
  if (order) {
    announceOwn(db, caller);
    return {order, isReplay: false};
  }

  const replayed = await findOrder(db, caller, sql`client_id = ${wanted.clientId}`);
  if (replayed) return {order: replayed, isReplay: true};

  const known = (await listBagTypes(db, caller)).map(({key}) => key);
  const unknown = Object.keys(wanted.counts).find(key => !known.includes(key));
  throw invalid(`"${unknown}" isn't one of this fleet's bag types.`, `counts.${unknown}`);
}

export async function cancelOrder(db: Db, caller: Caller, id: string, now: Date) {
  const cancelled = await db.first<BagOrder>(sql`
    update bag_orders bag_order set cancelled_at = ${now}
    where id = ${id} and ${inScope(caller, 'bag_order')} and ${isOpen}
    returning ${orderColumns}`);
  if (cancelled) announceOwn(db, caller);

  const order = cancelled ?? found(await findOrder(db, caller, sql`id = ${id}`), 'order');
  if (!order.cancelledAt) {
    throw conflict(
      'already_fulfilled',
      "This order is already fulfilled, so it can't be cancelled.",
    );
  }
  return order;
}
