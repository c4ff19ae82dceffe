import {
  addDays,
  type BagOrder,
  type BagPeriod,
  type BagTotals,
  type OpenBagOrder,
  type PickList,
  type RouteQuery,
  type routes,
} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {empty, selectPage, sql, type Db} from '../../platform/db';
import {dateIn, instantIn} from '../../platform/fleet-time';
import {isOpen, orderColumns} from './queries';

/** Nobody would collect the bags of a driver who has left, so theirs are not among these. */
function fromOpenOrders(caller: Caller, now: Date, wave?: string) {
  return sql`
    from bag_orders bag_order
    join people driver
      on driver.id = bag_order.driver_id and driver.fleet_id = bag_order.fleet_id and driver.active
    left join assignments route
      on route.driver_id = driver.id and route.fleet_id = driver.fleet_id
      and route.date = ${dateIn(caller.timezone, now)}
    where ${inScope(caller, 'bag_order')} and ${isOpen} ${wave ? sql`and route.wave = ${wave}` : empty}`;
}

function fromFulfilledOrders(caller: Caller, {from, to}: BagPeriod) {
  const startOf = (date: string) => instantIn(caller.timezone, {date, time: '00:00'});
  return sql`
    from bag_orders bag_order
    where ${inScope(caller, 'bag_order')} and status = 'Fulfilled'
      ${from ? sql`and fulfilled_at >= ${startOf(from)}` : empty}
      ${to ? sql`and fulfilled_at < ${startOf(addDays(to, 1))}` : empty}`;
}

/** Sums the `counts` of the rows called `chosen`, under each type's present name. */
const totalColumns = ({fleetId}: Caller) => sql`
  (select count(*) from chosen) as order_count,
  to_json(array(
    select json_build_object('key', key, 'name', name, 'drawing', drawing, 'count', total)
    from (select key, sum(value::integer) as total from chosen, jsonb_each(counts) group by key) sums
    join bag_types using (key)
    where fleet_id = ${fleetId} and total > 0
    order by position)) as lines`;

export function listOpenOrders(
  db: Db,
  caller: Caller,
  query: RouteQuery<typeof routes.listOpenBagOrders>,
  now: Date,
) {
  const open = sql`
    select ${orderColumns}, route.van_id, route.wave ${fromOpenOrders(caller, now, query.wave)}`;
  return selectPage<OpenBagOrder>(db, open, query, {by: ['createdAt', 'id'], direction: 'asc'});
}

export function readPickList(db: Db, caller: Caller, wave: string | undefined, now: Date) {
  return db.one<PickList>(sql`
    with waiting as (select counts, wave ${fromOpenOrders(caller, now)}),
      chosen as (select counts from waiting ${wave ? sql`where wave = ${wave}` : empty})
    select ${totalColumns(caller)},
      array(
        select wave from waiting where wave is not null group by wave order by length(wave), wave
      ) as waves`);
}

export function listFulfilledOrders(
  db: Db,
  caller: Caller,
  query: RouteQuery<typeof routes.listFulfilledBagOrders>,
) {
  const fulfilled = sql`select ${orderColumns} ${fromFulfilledOrders(caller, query)}`;
  return selectPage<BagOrder>(db, fulfilled, query, {by: ['fulfilledAt', 'id']});
}

export function readFulfilledTotals(db: Db, caller: Caller, period: BagPeriod) {
  return db.one<BagTotals>(sql`
    with chosen as (select counts ${fromFulfilledOrders(caller, period)})
    select ${totalColumns(caller)}`);
}
