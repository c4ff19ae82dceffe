import type {Assignment} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {conflict, found} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {announceChange, staffAnd} from '../../platform/live';
import {notify} from '../notifications';
import {lockRoster} from '../people';
import {routeNotices, type RouteChange} from './notices';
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

async function tellDrivers(
  tx: Db,
  {fleetId, timezone}: FleetScope,
  changes: RouteChange[],
  now: Date,
) {
  if (changes.length === 0) return;
  await notify(tx, routeNotices(changes, dateIn(timezone, now)), now);
  const driverIds = new Set(changes.map(({assignment}) => assignment.driverId));
  announceChange(tx, staffAnd(fleetId, [...driverIds]), 'assignments');
}

/** Saves all but the problem rows, in a fixed number of statements however many there are. */
export async function saveAssignments(tx: Db, scope: FleetScope, rows: AssignmentRow[], now: Date) {
  await lockRoster(tx, scope.fleetId);
  const plans = await planAssignments(tx, scope, rows, now);
  const saves = plans.filter(plan => plan.status !== 'problem').filter(needsWriting);
  await writeAssignments(
    tx,
    scope.fleetId,
    saves.map(({assignment}) => assignment),
  );
  await tellDrivers(
    tx,
    scope,
    saves.filter(({status}) => status !== 'unchanged'),
    now,
  );
  return plans;
}

/** A batch of one, whose problem is thrown. */
export async function saveAssignment(tx: Db, scope: FleetScope, row: AssignmentRow, now: Date) {
  const [plan] = await saveAssignments(tx, scope, [row], now);
  if (plan?.status === 'problem') throw plan.problem;
  return asAnswer(found(plan, 'route').assignment);
}

async function takeAway(tx: Db, scope: FleetScope, day: DriverDay, now: Date) {
  const assignment = found(await deleteAssignment(tx, scope.fleetId, day), 'route');
  await tellDrivers(tx, scope, [{status: 'removed', assignment}], now);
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
