import {addDays, daysBetween, weekStartOf} from '@vanside/contract';
import {sql} from '../../server/src/platform/db';
import type {DemoFleet, DemoSeed} from './fleet';

const PAST_DAYS = 28;

// Places in the fleet's list of drivers. This morning a few have no route, and a few haven't looked.
const UNROUTED_TODAY = [3, 13, 18, 22];
const UNSEEN_TODAY = [7, 16];

/** Everyone has two days off a week, in rotation. */
const isRestDay = (place: number, date: string) =>
  (daysBetween(weekStartOf(date), date) + place) % 7 < 2;

function routesOn(daysFromToday: number, fleet: DemoFleet) {
  const date = addDays(fleet.today, daysFromToday);
  const isToday = daysFromToday === 0;

  return fleet.drivers.flatMap(({personId, routeCode, vanId}, place) => {
    const isStarNearToday = place === 0 && Math.abs(daysFromToday) === 1;
    if (isToday ? UNROUTED_TODAY.includes(place) : isRestDay(place, date) && !isStarNearToday)
      return [];
    const isSeen = isToday ? !UNSEEN_TODAY.includes(place) : daysFromToday < 0 || place % 3 === 0;
    return {
      driverId: personId,
      date,
      routeCode,
      vanId,
      ...(place % 2 === 0 ? {wave: '2', shiftStart: '09:50'} : {wave: '3', shiftStart: '10:10'}),
      staging: `${place % 2 === 0 ? 'B' : 'C'}${12 + Math.floor(place / 2)}`,
      updatedAt: fleet.at(daysFromToday - 1, '07:10'),
      seenAt: isSeen ? fleet.at(Math.min(daysFromToday, 0), '07:25') : null,
    };
  });
}

export const seedAssignments: DemoSeed = async (fleet, {db}) => {
  const routes = Array.from({length: PAST_DAYS + 2}, (_, day) =>
    routesOn(day - PAST_DAYS, fleet),
  ).flat();
  // A day that has any route is left as it is, so that a route removed by hand stays removed.
  await db.run(sql`
    insert into assignments (driver_id, date, route_code, van_id, wave, shift_start, staging,
      updated_at, seen_at, fleet_id, station)
    select route.*, ${fleet.fleetId}, ${fleet.station}
    from json_to_recordset(${JSON.stringify(routes)}) as route(
      "driverId" uuid, date date, "routeCode" text, "vanId" text, wave text, "shiftStart" time,
      staging text, "updatedAt" timestamptz, "seenAt" timestamptz)
    where route.date not in (select date from assignments where fleet_id = ${fleet.fleetId})`);
};
