import {routes} from '@vanside/contract';
import {found} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {announceChange, staffAnd} from '../../platform/live';
import {applyBatch} from '../imports';
import {requirePerson} from '../people';
import {routesImporter} from './importer';
import {findOwnAssignment, listAssignmentsFrom, markSeen} from './queries';
import {handOver, removeAssignment, saveAssignment} from './save';
import {suggestDetails} from './suggestions';
import {findAssignmentWarnings} from './warnings';

const driverDay = ({id, date}: {id: string; date: string}) => ({driverId: id, date});

export const handlers = [
  handle(routes.getMyAssignment, async ({caller, now}, {db}) => ({
    assignment: (await findOwnAssignment(db, caller, dateIn(caller.timezone, now))) ?? null,
  })),

  handle(routes.markAssignmentSeen, async ({caller, params, body, now}, {db}) => {
    const {isNews} = found(await markSeen(db, caller, {...params, ...body}, now), 'route');
    if (isNews) announceChange(db, staffAnd(caller.fleetId), 'assignments');
  }),

  handle(routes.listUpcomingAssignments, async ({caller, params, query, now}, {db}) => {
    const {id: driverId} = await requirePerson(db, caller, params.id);
    return listAssignmentsFrom(db, caller, {driverId, date: dateIn(caller.timezone, now)}, query);
  }),

  handle(routes.assignRoute, ({caller, params, body, now}, {db}) => {
    // A PUT states the whole route, so what it leaves out is cleared.
    const row = {wave: null, vanId: null, staging: null, ...body, ...driverDay(params)};
    return db.transaction(tx => saveAssignment(tx, caller, row, now));
  }),

  handle(routes.removeAssignment, ({caller, params, now}, {db}) =>
    db.transaction(tx => removeAssignment(tx, caller, driverDay(params), now)),
  ),

  handle(routes.handOverAssignment, ({caller, params, body, now}, {db}) =>
    db.transaction(tx => handOver(tx, caller, driverDay(params), body.driverId, now)),
  ),

  handle(routes.getAssignmentWarnings, async ({caller, params, query}, {db}) => {
    await requirePerson(db, caller, params.id);
    const [warnings = []] = await findAssignmentWarnings(db, caller, [
      {...driverDay(params), ...query},
    ]);
    return {warnings};
  }),

  handle(routes.getAssignmentSuggestions, async ({caller, params, now}, {db}) => {
    await requirePerson(db, caller, params.id);
    return suggestDetails(db, caller, driverDay(params), dateIn(caller.timezone, now));
  }),

  handle(routes.linkAssignments, (call, services) => applyBatch(routesImporter, call, services)),
];
