import type {Assignment, Person} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {
  formatInstantColumn,
  formatTimeColumn,
  selectPage,
  sql,
  type Db,
  type PageQuery,
} from '../../platform/db';

export interface DriverDay {
  driverId: string;
  date: string;
}

export interface StoredAssignment extends Assignment {
  startFromDeparture: boolean;
}

const assignmentColumns = sql`
  id, driver_id, date, route_code, station, shift_start, wave, van_id, staging, version, updated_at, seen_at`;

/** A row of `assignments` as the API writes it, for an answer that nests one. */
export const assignmentJson = sql`
  json_build_object(
    'id', id, 'driverId', driver_id, 'date', date, 'routeCode', route_code, 'station', station,
    'shiftStart', ${formatTimeColumn('shift_start')}, 'wave', wave, 'vanId', van_id, 'staging', staging,
    'version', version, 'updatedAt', ${formatInstantColumn('updated_at')}, 'seenAt', ${formatInstantColumn('seen_at')})`;

export function findOwnAssignment(db: Db, {personId}: Caller, date: string) {
  return db.first<Assignment>(sql`
    select ${assignmentColumns} from assignments where driver_id = ${personId} and date = ${date}`);
}

export function listAssignmentsFrom(
  db: Db,
  caller: Caller,
  {driverId, date}: DriverDay,
  page: PageQuery,
) {
  const select = sql`
    select ${assignmentColumns} from assignments
    where ${inScope(caller, 'assignments', driverId)} and date >= ${date}`;
  return selectPage<Assignment>(db, select, page, {by: ['date'], direction: 'asc'});
}

export function findAssignments(db: Db, fleetId: string, days: DriverDay[]) {
  const driverIds = days.map(day => day.driverId);
  const dates = days.map(day => day.date);
  // With fleet_id inside the subquery, stale statistics make the planner use the (fleet_id, date)
  // index, which scans the whole day for each element of `days`.
  return db.all<StoredAssignment>(sql`
    select ${assignmentColumns}, start_from_departure
    from unnest(${driverIds}::uuid[], ${dates}::date[]) requested(requested_driver_id, requested_date),
    lateral (
      select * from assignments
      where driver_id = requested_driver_id and date = requested_date limit 1) stored
    where fleet_id = ${fleetId}`);
}

export function findAssignees(db: Db, fleetId: string, ids: string[]) {
  return db.all<Pick<Person, 'id' | 'role' | 'active'>>(sql`
    select id, role, active from people
    where id in (select unnest(${ids}::uuid[])) and fleet_id = ${fleetId} and deleted_at is null`);
}

export async function writeAssignments(tx: Db, fleetId: string, assignments: StoredAssignment[]) {
  await tx.run(sql`
    insert into assignments as stored (id, driver_id, date, route_code, station, shift_start,
      start_from_departure, wave, van_id, staging, version, updated_at, fleet_id)
    select saved.*, ${fleetId} from json_to_recordset(${JSON.stringify(assignments)}) as saved(
      id uuid, "driverId" uuid, date date, "routeCode" text, station text, "shiftStart" time,
      "startFromDeparture" boolean, wave text, "vanId" text, staging text, version integer, "updatedAt" timestamptz)
    on conflict (driver_id, date) do update set
      route_code = excluded.route_code, station = excluded.station, shift_start = excluded.shift_start,
      start_from_departure = excluded.start_from_departure, wave = excluded.wave, van_id = excluded.van_id,
      staging = excluded.staging, version = excluded.version, updated_at = excluded.updated_at,
      seen_at = case when stored.version = excluded.version then stored.seen_at end`);
}

export function deleteAssignment(tx: Db, fleetId: string, {driverId, date}: DriverDay) {
  return tx.first<StoredAssignment>(sql`
    delete from assignments where fleet_id = ${fleetId} and driver_id = ${driverId} and date = ${date}
    returning ${assignmentColumns}, start_from_departure`);
}

/** Seeing an older version records nothing. Answers undefined when the route is not the caller's. */
export function markSeen(
  db: Db,
  {personId}: Caller,
  {id, version}: Pick<Assignment, 'id' | 'version'>,
  now: Date,
) {
  return db.first<{isNews: boolean}>(sql`
    with marked as (
      update assignments set seen_at = ${now}
      where id = ${id} and driver_id = ${personId} and version = ${version} and seen_at is null
      returning id)
    select exists (select from marked) as is_news
    from assignments where id = ${id} and driver_id = ${personId}`);
}
