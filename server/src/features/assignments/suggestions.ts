import {addDays, type RouteResponse, type routes} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {formatTimeColumn, sql, type Db} from '../../platform/db';
import type {DriverDay} from './queries';
import {openDefectsOn} from './warnings';

const RECENT_DAYS = 21;
const MOST_OFFERED = 6;

/** What the fleet has used lately, this driver's own first. Only free and sound vans are offered. */
export function suggestDetails(
  db: Db,
  {fleetId}: FleetScope,
  {driverId, date}: DriverDay,
  today: string,
) {
  const likeliestFirst = sql`
    order by max(date) filter (where driver_id = ${driverId}) desc nulls last, count(*) desc, 1
    limit ${MOST_OFFERED}`;
  return db.one<RouteResponse<typeof routes.getAssignmentSuggestions>>(sql`
    with recent as (
      select driver_id, date, station, shift_start, van_id from assignments
      where fleet_id = ${fleetId} and date >= ${addDays(today, -RECENT_DAYS)})
    select
      array(select station from recent group by station ${likeliestFirst}) as stations,
      array(select ${formatTimeColumn('shift_start')} from recent group by shift_start ${likeliestFirst}) as shift_starts,
      array(
        select van_id from recent where van_id is not null group by van_id
        having not bool_or(date = ${date} and driver_id <> ${driverId})
          and ${openDefectsOn(fleetId, 'recent.van_id')} = 0
        ${likeliestFirst}) as van_ids`);
}
