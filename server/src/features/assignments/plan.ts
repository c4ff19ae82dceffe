import {randomUUID} from 'node:crypto';
import {ROUTE_DETAILS, type Person, type RouteDetails} from '@vanside/contract';
import type {FleetScope} from '../../platform/caller';
import type {Db} from '../../platform/db';
import {conflict, invalid, notFound, type Refusal} from '../../platform/errors';
import {changedFields, withGiven} from '../../platform/records';
import {findAssignees, findAssignments, type DriverDay, type StoredAssignment} from './queries';

/** An absent field leaves the stored value alone, and null clears it. */
export interface AssignmentRow extends DriverDay, Partial<RouteDetails> {
  /** The start was worked out from a departure time, so it never replaces a stated one. */
  startFromDeparture?: boolean;
}

export interface AssignmentSave {
  status: 'new' | 'changed' | 'unchanged';
  assignment: StoredAssignment;
  before?: StoredAssignment;
}

type AssignmentPlan = AssignmentSave | {status: 'problem'; problem: Refusal};

export const getDriverDayKey = ({driverId, date}: DriverDay) => `${driverId} ${date}`;

const blankAssignment = ({driverId, date}: DriverDay): StoredAssignment => ({
  id: randomUUID(),
  driverId,
  date,
  routeCode: '',
  station: '',
  shiftStart: '',
  startFromDeparture: true,
  wave: null,
  vanId: null,
  staging: null,
  version: 0,
  updatedAt: '',
  seenAt: null,
});

function withRow(stored: StoredAssignment, row: AssignmentRow): StoredAssignment {
  const {shiftStart, startFromDeparture = false, ...details} = row;
  const givesWay = startFromDeparture && !stored.startFromDeparture;
  return {
    ...withGiven(stored, details, ROUTE_DETAILS),
    ...(shiftStart && !givesWay && {shiftStart, startFromDeparture}),
  };
}

function assigneeRefusal(assignee?: Pick<Person, 'role' | 'active'>) {
  if (!assignee) return notFound('driver');
  if (assignee.role !== 'Driver') return invalid('Only a driver can have a route.');
  return assignee.active
    ? undefined
    : conflict('inactive', "An inactive driver can't have a route.");
}

function missingDetail({routeCode, station, shiftStart}: RouteDetails) {
  if (!routeCode) return invalid('A new route needs a route code.', 'routeCode');
  if (!station) return invalid('A new route needs a station.', 'station');
  return shiftStart ? undefined : invalid('A new route needs a start time.', 'shiftStart');
}

/** What saving these rows would do, one plan for each, without writing anything. */
export async function planAssignments(
  db: Db,
  {fleetId}: FleetScope,
  rows: AssignmentRow[],
  now: Date,
) {
  const people = await findAssignees(
    db,
    fleetId,
    rows.map(row => row.driverId),
  );
  const assignees = new Map(people.map(person => [person.id, person]));
  const stored = new Map(
    (await findAssignments(db, fleetId, rows)).map(one => [getDriverDayKey(one), one]),
  );
  const planned = new Set<string>();
  const updatedAt = now.toISOString();

  return rows.map((row): AssignmentPlan => {
    const before = stored.get(getDriverDayKey(row));
    const merged = withRow(before ?? blankAssignment(row), row);
    const problem = planned.has(getDriverDayKey(row))
      ? invalid('An earlier row already gives this driver a route that day.')
      : (assigneeRefusal(assignees.get(row.driverId)) ?? missingDetail(merged));
    if (problem) return {status: 'problem', problem};

    planned.add(getDriverDayKey(row));
    if (before && changedFields(before, merged, ROUTE_DETAILS).length === 0) {
      return {status: 'unchanged', assignment: merged, before};
    }
    const assignment = {...merged, version: merged.version + 1, updatedAt, seenAt: null};
    return {status: before ? 'changed' : 'new', assignment, before};
  });
}
