import {randomUUID} from 'node:crypto';
import type {BagCounts} from '@vanside/contract';
import {fulfillOrder} from '../../server/src/features/bag-orders/fulfilling';
import {placeOrder} from '../../server/src/features/bag-orders/ordering';
import {sql} from '../../server/src/platform/db';
import type {DemoSeed} from './fleet';

// `place` is in the fleet's list of drivers. An order that says where it `waited` was fulfilled.
const ORDERS: {place: number; day: number; counts: BagCounts; note?: string; waited?: string}[] = [
  {place: 0, day: -16, counts: {standard: 10, insulated: 1}, waited: 'On the cart by lane B'},
  {place: 3, day: -12, counts: {standard: 15, oversize: 4}, waited: 'At the desk'},
  {place: 1, day: -8, counts: {oversize: 6}, waited: 'In your van'},
  {place: 6, day: -5, counts: {standard: 12, insulated: 3}, waited: 'At the desk'},
  {place: 0, day: -2, counts: {standard: 8}},
  {place: 5, day: -1, counts: {standard: 6, insulated: 2}, note: 'Two zippers broke'},
  {place: 4, day: 0, counts: {standard: 10, oversize: 3}},
];

export const seedBagOrders: DemoSeed = async (fleet, {db}) => {
  const hasRecentOrder = await db.first(sql`
    select from bag_orders
    where fleet_id = ${fleet.fleetId} and created_at > ${fleet.at(-16, '00:00')} limit 1`);
  if (hasRecentOrder) return;

  for (const {place, day, waited, ...wanted} of ORDERS) {
    const driver = fleet.drivers[place];
    if (!driver) continue;
    const body = {...wanted, clientId: randomUUID()};
    const {order} = await placeOrder(db, driver, body, fleet.at(day, '08:40'));
    if (!waited) continue;
    await db.transaction(tx =>
      fulfillOrder(tx, fleet.dispatcher, order.id, waited, fleet.at(day + 1, '08:15')),
    );
  }
};
