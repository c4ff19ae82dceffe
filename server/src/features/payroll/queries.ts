import type {PayPeriod, PayrollEntry} from '@vanside/contract';
import {raw, sql, type Db} from '../../platform/db';

interface PayrollScope {
  fleetId: string;
  /** Restricts the result to one driver. */
  driverId?: string;
}

function buildScopeCondition({fleetId, driverId}: PayrollScope, driverIdColumn: string) {
  return driverId
    ? sql`fleet_id = ${fleetId} and ${raw(driverIdColumn)} = ${driverId}`
    : sql`fleet_id = ${fleetId}`;
}

/** One row per driver and date. Precedence: approved time off, then a call-out, then a route. */
function selectPayDays(scope: PayrollScope, {from, to}: PayPeriod) {
  const isInScope = buildScopeCondition(scope, 'driver_id');
  return sql`
    select driver_id, date::text, bool_or(type = 'Route') as has_route,
      case when bool_or(type = 'TimeOff') then 'TimeOff'
        when bool_or(type = 'CallOut') then 'CallOut' else 'Route' end as type
    from (
      select driver_id, date, 'Route' as type from assignments
      where ${isInScope} and date between ${from} and ${to}
      union all
      select driver_id, day::date, type from absences,
        generate_series(greatest(start_date, ${from})::timestamp, least(end_date, ${to}), '1 day') day
      where ${isInScope} and start_date <= ${to} and end_date >= ${from}
    ) record
    group by driver_id, date`;
}

/** An entry for each active driver, and for anyone else who has a day in `period`. */
export function listPayrollEntries(db: Db, scope: PayrollScope, period: PayPeriod) {
  return db.all<PayrollEntry>(sql`
    select person.id as driver_id, name, external_id, payroll_id,
      deleted_at is not null as account_deleted,
      count(*) filter (where type = 'Route') as days_routed,
      count(*) filter (where type = 'TimeOff') as days_off,
      count(*) filter (where type = 'CallOut') as call_outs,
      count(*) filter (where type = 'TimeOff')
        * (select payroll_leave_hours from fleets where id = ${scope.fleetId}) as leave_hours,
      coalesce(array_agg(date order by date) filter (where type = 'Route'), '{}') as routed_dates,
      coalesce(array_agg(date order by date) filter (where type = 'TimeOff'), '{}') as time_off_dates,
      coalesce(array_agg(date order by date) filter (where type = 'CallOut'), '{}') as call_out_dates,
      coalesce(array_agg(date order by date) filter (where type = 'TimeOff' and has_route), '{}')
        as conflict_dates
    from people person left join (${selectPayDays(scope, period)}) pay_day on driver_id = person.id
    where ${buildScopeCondition(scope, 'person.id')}
      and (date is not null or (role = 'Driver' and active))
    group by person.id
    order by name, person.id`);
}
