import {dateInWords, type Assignment, type RouteDetails} from '@vanside/contract';
import {sql} from '../../platform/db';
import {enqueue, type Job} from '../../platform/jobs';
import type {Services} from '../../platform/services';
import {formatRouteDetails} from '../assignments';
import {buildDueRouteClauses} from './due-routes';

interface RouteVersion {
  assignmentId: string;
  version: number;
}

type DueRoute = RouteDetails &
  Pick<Assignment, 'date' | 'version'> & {phone: string; fleetName: string};

function formatRouteText(route: DueRoute): string {
  const day = dateInWords(route.date, 'ddd, MMM D');
  const verb = route.version > 1 ? 'is now' : 'is';
  const details = [
    formatRouteDetails(route),
    route.wave && `wave ${route.wave}`,
    route.staging && `staging ${route.staging}`,
  ].filter(Boolean);
  return `${route.fleetName}: your route for ${day} ${verb} ${details.join(', ')}. Open Vanside so dispatch knows you saw it.`;
}

export const sendRouteTextJob: Job<RouteVersion> = {
  name: 'send-route-text',
  // The attempts span about three and a half hours, by when any text has expired.
  maxAttempts: 10,
  async run({assignmentId, version}, {db, sms, clock}) {
    // Rechecked on each attempt: the route may have been seen, changed or removed since it was due.
    const route = await db.first<DueRoute>(sql`
      select driver.phone, fleet.name as fleet_name, assignment.date, version,
        route_code, station, shift_start, wave, van_id, staging
      ${await buildDueRouteClauses(db, clock())}
        and assignment.id = ${assignmentId} and version = ${version}`);
    if (route) await sms.send(route.phone, formatRouteText(route));
  },
};

/** Enqueues one text for each due route version. `texted_version` prevents a second one. */
export function enqueueDueRouteTexts({db, clock}: Pick<Services, 'db' | 'clock'>) {
  return db.transaction(async tx => {
    const claimed = await tx.all<RouteVersion>(sql`
      update assignments set texted_version = version
      where id = any(array(
        select assignment.id ${await buildDueRouteClauses(tx, clock())}
          and assignment.texted_version is distinct from assignment.version
        for update of assignment skip locked))
      returning id as assignment_id, version`);
    const orders = claimed.map(payload => ({payload}));
    await enqueue(tx, sendRouteTextJob, orders);
  });
}

/** A periodic scan adds nothing to a route import, and follows changes of toggle and time zone. */
export const scanDueRoutesJob: Job<unknown> = {
  name: 'scan-due-routes',
  schedule: '* * * * *',
  maxAttempts: 1,
  run: (_payload, services) => enqueueDueRouteTexts(services),
};
