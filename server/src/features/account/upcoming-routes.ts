import {countOf, dateInWords} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {wallTimeIn} from '../../platform/fleet-time';
import {notifyStaff, type Notice} from '../notifications';

/**
 * Deletes the routes whose shift has not started, which payroll would otherwise count as routed
 * days. Roster does not list a deleted person, so dispatchers are notified instead.
 */
export async function deleteUpcomingRoutes(
  tx: Db,
  driver: {id: string; fleetId: string; timezone: string},
  now: Date,
) {
  const {date, time} = wallTimeIn(driver.timezone, now);
  const [nextRoute, ...laterRoutes] = await tx.all<{date: string; routeCode: string}>(sql`
    with deleted as (
      delete from assignments
      where driver_id = ${driver.id} and (date, shift_start) > (${date}, ${time})
      returning date, route_code)
    select * from deleted order by date`);
  if (!nextRoute) return;

  const nextLabel = `${nextRoute.routeCode} on ${dateInWords(nextRoute.date, 'ddd, MMM D')}`;
  const laterLabel =
    laterRoutes.length > 0 ? ` and ${countOf(laterRoutes.length, 'later route')}` : '';
  const notice: Notice = {
    kind: 'call-out',
    title: 'A driver deleted their account',
    body: `Find someone else for ${nextLabel}${laterLabel}.`,
    subject: 'roster',
    subjectId: null,
  };
  await notifyStaff(tx, driver.fleetId, ['Dispatcher'], notice, now);
}
