import {MINUTE_MS, type BagOrder} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {notifyOrderChanges} from './notifications';
import {findOrder, isOpen, orderColumns} from './queries';

const UNDO_MINUTES = 5;

interface Fulfilment {
  ids: string[];
  note?: string | null;
}

/** Returns the orders that it changed. A cancelled or already fulfilled order is skipped. */
export async function fulfillOrders(tx: Db, caller: Caller, {ids, note}: Fulfilment, now: Date) {
  const orders = await tx.all<BagOrder>(sql`
    update bag_orders bag_order
    set status = 'Fulfilled', fulfilled_at = ${now}, fulfiller_id = ${caller.personId},
      fulfiller_note = ${note}
    where id = any(${ids}) and ${inScope(caller, 'bag_order')} and ${isOpen}
    returning ${orderColumns}`);
  await notifyOrderChanges(tx, caller.fleetId, orders, now);
  return orders;
}

export async function fulfillOrder(
  tx: Db,
  caller: Caller,
  id: string,
  note: Fulfilment['note'],
  now: Date,
) {
  const [fulfilled] = await fulfillOrders(tx, caller, {ids: [id], note}, now);
  const order = fulfilled ?? found(await findOrder(tx, caller, sql`id = ${id}`), 'order');
  if (order.cancelledAt) throw conflict('cancelled', `${order.driverName} cancelled this order.`);
  return order;
}

export async function reopenOrders(tx: Db, caller: Caller, ids: string[], now: Date) {
  const orders = await tx.all<BagOrder>(sql`
    update bag_orders bag_order
    set status = 'Requested', fulfilled_at = null, fulfiller_id = null, fulfiller_note = null
    where id = any(${ids}) and ${inScope(caller, 'bag_order')}
      and fulfilled_at > ${new Date(now.getTime() - UNDO_MINUTES * MINUTE_MS)}
    returning ${orderColumns}`);
  if (orders.length === 0) {
    found(await findOrder(tx, caller, sql`id = any(${ids})`), 'order');
    throw conflict(
      'too_late',
      `Only an order fulfilled in the last ${UNDO_MINUTES} minutes can be reopened.`,
    );
  }
  await notifyOrderChanges(tx, caller.fleetId, orders, now);
  return orders;
}
