import {countOf, type AbsenceType, type AssignmentWarning} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {raw, sql, type Db} from '../../platform/db';
import type {DriverDay} from './queries';

interface ProposedRoute extends DriverDay {
  routeCode?: string;
  vanId?: string | null;
}

interface Findings {
  vanId: string | null;
  absence: AbsenceType | null;
  otherRoute: string | null;
  openDefects: number;
}

const ABSENCE_WARNINGS: Record<AbsenceType, string> = {
  CallOut: 'This driver has called out for that day.',
  TimeOff: 'This driver has time off that day.',
};

/** How many unresolved defects the van in this SQL column has. */
export const openDefectsOn = (fleetId: string, vanColumn: string) => sql`(
  select count(distinct item) from defects
  where defects.fleet_id = ${fleetId} and upper(defects.van_id) = upper(${raw(vanColumn)}) and resolved_at is null)`;

function warningsFrom({vanId, absence, otherRoute, openDefects}: Findings) {
  const warnings: AssignmentWarning[] = [];
  if (absence) warnings.push({kind: 'driver-off', message: ABSENCE_WARNINGS[absence]});
  if (vanId && otherRoute) {
    warnings.push({kind: 'van-shared', message: `Van ${vanId} is also on ${otherRoute} that day.`});
  }
  if (vanId && openDefects > 0) {
    warnings.push({
      kind: 'van-defect',
      message: `Van ${vanId} has ${countOf(openDefects, 'open defect')}.`,
    });
  }
  return warnings;
}

/**
 * The warnings for each route, judged as if all of them were saved. Two drivers who share a route
 * share its van, which is no clash.
 */
export async function findAssignmentWarnings(
  db: Db,
  {fleetId}: FleetScope,
  routes: ProposedRoute[],
) {
  const proposals = routes.map(({driverId, date, routeCode = '', vanId}, position) => ({
    position,
    driverId,
    date,
    routeCode,
    vanId,
  }));
  const findings = await db.all<Findings>(sql`
    with proposed (position, driver_id, date, route_code, van_id) as (
      select * from json_to_recordset(${JSON.stringify(proposals)})
        as route(position integer, "driverId" uuid, date date, "routeCode" text, "vanId" text)),
    resulting as (
      select * from proposed
      union all
      select null, driver_id, date, route_code, van_id from assignments
      where fleet_id = ${fleetId} and date = any(array(select distinct date from proposed))
        and (driver_id, date) not in (select driver_id, date from proposed)),
    compared as (
      select *, coalesce(
        nullif(min(route_code) over same_van, route_code),
        nullif(max(route_code) over same_van, route_code)) as other_route
      from resulting window same_van as (partition by date, upper(van_id)))
    select van_id, other_route, ${openDefectsOn(fleetId, 'route.van_id')} as open_defects,
      (select min(type) from absences
        where fleet_id = ${fleetId} and driver_id = route.driver_id
          and route.date between start_date and end_date) as absence
    from compared route where position is not null order by position`);
  return findings.map(warningsFrom);
}
