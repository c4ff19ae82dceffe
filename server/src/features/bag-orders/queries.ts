import type {BagOrder, RouteQuery, routes} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {selectPage, sql, type Db, type Sql} from '../../platform/db';

export const orderColumns = sql`
  bag_order.id, bag_order.client_id, bag_order.driver_id, bag_order.counts, bag_order.lines,
  bag_order.note, bag_order.status, bag_order.created_at, bag_order.cancelled_at,
  bag_order.fulfilled_at, bag_order.fulfiller_note,
  (select name from people where id = bag_order.driver_id) as driver_name,
  (select name from people where id = bag_order.fulfiller_id) as fulfiller_name`;

export const isOpen = sql`bag_order.status = 'Requested' and bag_order.cancelled_at is null`;

const selectOrders = (caller: Caller, driverId?: string) => sql`
  select ${orderColumns} from bag_orders bag_order where ${inScope(caller, 'bag_order', driverId)}`;

export function findOrder(db: Db, caller: Caller, condition: Sql) {
  return db.first<BagOrder>(sql`${selectOrders(caller)} and ${condition}`);
}

export function listOrders(db: Db, caller: Caller, query: RouteQuery<typeof routes.listBagOrders>) {
  return selectPage<BagOrder>(db, selectOrders(caller, query.driverId), query, {
    by: ['createdAt', 'id'],
  });
}
