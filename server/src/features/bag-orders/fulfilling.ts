import {MINUTE_MS, bagsInWords, type BagOrder} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {announceChange, staffAnd} from '../../platform/live';
import {notify} from '../notifications';
import {findOrder, isOpen, orderColumns} from './queries';

const UNDO_MINUTES = 5;

interface Fulfilment {
  ids: string[];
  note?: string | null;
}

async function tellDrivers(tx: Db, caller: Caller, orders: BagOrder[], title: string, now: Date) {
  if (orders.length === 0) return;
  await notify(
    tx,
    orders.map(order => ({
      personId: order.driverId,
      kind: 'bag-order',
      title,
      body: bagsInWords(order.lines),
      subject: 'bag-order',
      subjectId: order.id,
    })),
    now,
  );
  const driverIds = orders.map(order => order.driverId);
  announceChange(tx, staffAnd(caller.fleetId, driverIds), 'bag-orders');
}

/** Answers the orders that it changed. One that was cancelled or fulfilled first is left alone. */
export async function fulfillOrders(tx: Db, caller: Caller, {ids, note}: Fulfilment, now: Date) {
  const orders = await tx.all<BagOrder>(sql`
    update bag_orders bag_order
    set status = 'Fulfilled', fulfilled_at = ${now}, fulfiller_id = ${caller.personId},
      fulfiller_note = ${note}
    where id = any(${ids}) and ${inScope(caller, 'bag_order')} and ${isOpen}
    returning ${orderColumns}`);
  await tellDrivers(tx, caller, orders, 'Your bags are ready', now);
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

/** The drivers have already heard that their bags are ready, so they hear of the undoing too. */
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
  await tellDrivers(tx, caller, orders, "Your bags aren't ready yet after all", now);
  return orders;
}
