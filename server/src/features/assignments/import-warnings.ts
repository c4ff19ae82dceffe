import type {Assignment} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import {sql, type Db} from '../../platform/db';
import {getDriverDayKey, type AssignmentSave} from './plan';
import {findAssignmentWarnings} from './warnings';

type RouteOnDate = Pick<Assignment, 'date' | 'station' | 'routeCode'>;

const getRouteKey = ({date, station, routeCode}: RouteOnDate) =>
  JSON.stringify([date, station, routeCode]);

/** By route key, the name of a driver who has that route and is not in `saves`. */
async function findOmittedDrivers(db: Db, fleetId: string, saves: AssignmentSave[]) {
  const dates = [...new Set(saves.map(({assignment}) => assignment.date))];
  const importedKeys = new Set(saves.map(({assignment}) => getDriverDayKey(assignment)));
  const storedRoutes = await db.all<RouteOnDate & {driverId: string; name: string}>(sql`
    select driver_id, date, station, route_code, name
    from assignments join people on people.id = driver_id and people.fleet_id = assignments.fleet_id
    where assignments.fleet_id = ${fleetId} and date = any(${dates}::date[])`);
  return new Map(
    storedRoutes
      .filter(route => !importedKeys.has(getDriverDayKey(route)))
      .map(route => [getRouteKey(route), route.name]),
  );
}

/** The warning messages of each save, computed as if all of `saves` were written. */
export async function findImportWarnings(db: Db, scope: FleetScope, saves: AssignmentSave[]) {
  const assignments = saves.map(({assignment}) => assignment);
  const warnings = await findAssignmentWarnings(db, scope, assignments);
  const omittedDrivers = await findOmittedDrivers(db, scope.fleetId, saves);

  return new Map(
    saves.map((save, index) => {
      const {assignment, before} = save;
      const messages = (warnings[index] ?? []).map(({message}) => message);
      // An import removes no route, so a route that moved would silently have two drivers.
      const omittedDriver = omittedDrivers.get(getRouteKey(assignment));
      if (omittedDriver && assignment.routeCode !== before?.routeCode) {
        messages.push(`${omittedDriver} also has ${assignment.routeCode}, and keeps it.`);
      }
      return [save, messages];
    }),
  );
}
