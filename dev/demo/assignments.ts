import {MINUTE_MS, addDays, daysBetween, weekStartOf} from '@vanside/contract';
import {sql} from '../../server/src/platform/db';
import {instantIn} from '../../server/src/platform/fleet-time';
import type {DemoFleet, DemoSeed} from './fleet';

const PAST_DAYS = 28;

// Indexes into `fleet.drivers`.
const UNROUTED_TODAY = [3, 13, 18, 22];
const UNSEEN_TODAY = [7, 16];

const EARLY_WAVE = {wave: '2', shiftStart: '09:50', stagingRow: 'B'};
const LATE_WAVE = {wave: '3', shiftStart: '10:10', stagingRow: 'C'};

const MIN_COUNTDOWN_MINUTES = 45;
const DELAY_STEP_MINUTES = 5;
// Moves LATE_WAVE to 23:55.
const MAX_DELAY_MINUTES = 825;

/** Every driver has two rest days a week, in rotation. */
const isRestDay = (driverIndex: number, date: string) =>
  (daysBetween(weekStartOf(date), date) + driverIndex) % 7 < 2;

function hasRoute(driverIndex: number, dayOffset: number, date: string): boolean {
  if (dayOffset === 0) return !UNROUTED_TODAY.includes(driverIndex);
  if (driverIndex === 0 && Math.abs(dayOffset) === 1) return true;
  return !isRestDay(driverIndex, date);
}

function hasSeenRoute(driverIndex: number, dayOffset: number): boolean {
  if (dayOffset === 0) return !UNSEEN_TODAY.includes(driverIndex);
  return dayOffset < 0 || driverIndex % 3 === 0;
}

function buildRoutes(fleet: DemoFleet, dayOffset: number) {
  const date = addDays(fleet.today, dayOffset);
  return fleet.drivers.flatMap(({personId, routeCode, vanId}, driverIndex) => {
    if (!hasRoute(driverIndex, dayOffset, date)) return [];
    const {wave, shiftStart, stagingRow} = driverIndex % 2 === 0 ? EARLY_WAVE : LATE_WAVE;
    const isSeen = hasSeenRoute(driverIndex, dayOffset);
    return {
      driverId: personId,
      date,
      routeCode,
      vanId,
      wave,
      shiftStart,
      staging: `${stagingRow}${12 + Math.floor(driverIndex / 2)}`,
      updatedAt: fleet.at(dayOffset - 1, '07:10'),
      seenAt: isSeen ? fleet.at(Math.min(dayOffset, 0), '07:25') : null,
    };
  });
}

const insertRoutes: DemoSeed = async (fleet, {db}) => {
  const dayOffsets = Array.from({length: PAST_DAYS + 2}, (_, index) => index - PAST_DAYS);
  const routes = dayOffsets.flatMap(dayOffset => buildRoutes(fleet, dayOffset));
  // A date that has any route is skipped, so that a manually removed route stays removed.
  await db.run(sql`
    insert into assignments (driver_id, date, route_code, van_id, wave, shift_start, staging,
      updated_at, seen_at, fleet_id, station)
    select route.*, ${fleet.fleetId}, ${fleet.station}
    from json_to_recordset(${JSON.stringify(routes)}) as route(
      "driverId" uuid, date date, "routeCode" text, "vanId" text, wave text, "shiftStart" time,
      staging text, "updatedAt" timestamptz, "seenAt" timestamptz)
    where route.date not in (select date from assignments where fleet_id = ${fleet.fleetId})`);
};

/** Delays today's unedited routes, so that the demo opens before the shift at any time of day. */
const delayTodaysShifts: DemoSeed = async (fleet, {db, clock}) => {
  const defaultShiftStart = instantIn(fleet.timezone, {
    date: fleet.today,
    time: EARLY_WAVE.shiftStart,
  });
  const minutesSinceStart = (clock().getTime() - defaultShiftStart.getTime()) / MINUTE_MS;
  const stepCount = Math.ceil((minutesSinceStart + MIN_COUNTDOWN_MINUTES) / DELAY_STEP_MINUTES);
  if (stepCount <= 0) return;

  const delayMinutes = Math.min(stepCount * DELAY_STEP_MINUTES, MAX_DELAY_MINUTES);
  await db.run(sql`
    update assignments set shift_start = "shiftStart" + make_interval(mins => ${delayMinutes})
    from json_to_recordset(${JSON.stringify(buildRoutes(fleet, 0))})
      as route("driverId" uuid, "routeCode" text, "shiftStart" time)
    where driver_id = "driverId" and route_code = "routeCode" and date = ${fleet.today} and version = 1`);
};

/** A driver who has seen a route must have signed in. */
const markDriversSignedIn: DemoSeed = async ({fleetId}, {db}) => {
  await db.run(sql`
    update people set auth_sub = gen_random_uuid()
    where auth_sub is null
      and id in (select driver_id from assignments where fleet_id = ${fleetId} and seen_at is not null)
      and deleted_at is null`);
};

export const seedAssignments: DemoSeed = async (fleet, services) => {
  await insertRoutes(fleet, services);
  await delayTodaysShifts(fleet, services);
  await markDriversSignedIn(fleet, services);
};
