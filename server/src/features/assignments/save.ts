import type {Assignment} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {announceChange, staffAnd} from '../../platform/live';
import {notify} from '../notifications';
import {lockRoster} from '../people';
import {buildRouteNotices, type RouteChange} from './notifications';
import {planAssignments, type AssignmentRow, type AssignmentSave} from './plan';
import {
  deleteAssignment,
  findAssignments,
  writeAssignments,
  type DriverDay,
  type StoredAssignment,
} from './queries';

const asAnswer = ({startFromDeparture: _, ...assignment}: StoredAssignment): Assignment =>
  assignment;

// Stating the time that a departure already gave tells the driver nothing, but must be remembered.
const needsWriting = ({status, assignment, before}: AssignmentSave) =>
  status !== 'unchanged' || assignment.startFromDeparture !== before?.startFromDeparture;

async function notifyRouteChanges(
  tx: Db,
  {fleetId, timezone}: FleetScope,
  changes: RouteChange[],
  now: Date,
) {
  if (changes.length === 0) return;
  await notify(tx, buildRouteNotices(changes, dateIn(timezone, now)), now);
  const driverIds = new Set(changes.map(({assignment}) => assignment.driverId));
  announceChange(tx, staffAnd(fleetId, [...driverIds]), 'assignments');
}

/**
 * Writes the plans that change something and notifies their drivers, in a constant number of
 * statements. The transaction must have held `lockRoster` since before the plans were made.
 */
export async function writeAssignmentSaves(
  tx: Db,
  scope: FleetScope,
  plans: AssignmentSave[],
  now: Date,
) {
  const assignments = plans.filter(needsWriting).map(({assignment}) => assignment);
  const changes = plans.filter(({status}) => status !== 'unchanged');
  await writeAssignments(tx, scope.fleetId, assignments);
  await notifyRouteChanges(tx, scope, changes, now);
}

/** Saves one row, and throws its problem if it has one. */
export async function saveAssignment(tx: Db, scope: FleetScope, row: AssignmentRow, now: Date) {
  await lockRoster(tx, scope.fleetId);
  const [plan] = await planAssignments(tx, scope, [row], now);
  if (plan?.status === 'problem') throw plan.problem;
  const save = found(plan, 'route');
  await writeAssignmentSaves(tx, scope, [save], now);
  return asAnswer(save.assignment);
}

async function takeAway(tx: Db, scope: FleetScope, day: DriverDay, now: Date) {
  const assignment = found(await deleteAssignment(tx, scope.fleetId, day), 'route');
  await notifyRouteChanges(tx, scope, [{status: 'removed', assignment}], now);
  return assignment;
}

export async function removeAssignment(tx: Db, scope: FleetScope, day: DriverDay, now: Date) {
  await lockRoster(tx, scope.fleetId);
  return asAnswer(await takeAway(tx, scope, day, now));
}

export async function handOver(
  tx: Db,
  scope: FleetScope,
  from: DriverDay,
  driverId: string,
  now: Date,
) {
  await lockRoster(tx, scope.fleetId);
  const [theirOwn] = await findAssignments(tx, scope.fleetId, [{driverId, date: from.date}]);
  if (theirOwn) {
    throw conflict('already_routed', `That driver already has ${theirOwn.routeCode} that day.`);
  }
  const route = await takeAway(tx, scope, from, now);
  return saveAssignment(tx, scope, {...route, driverId}, now);
}
