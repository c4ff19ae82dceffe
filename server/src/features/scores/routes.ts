import {addDays, routes, weekStartOf} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {found, invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {announceChange, staffAnd} from '../../platform/live';
import {applyBatch} from '../imports';
import {scoreImporter} from './importer';
import {
  deleteEntry,
  driversInWeek,
  findDriver,
  getEntry,
  latestWeek,
  listEntries,
  listPublished,
} from './queries';
import {confirmNoEvents} from './recount';
import {typeScore} from './typing';

function refuseFutureWeek(weekStart: string, {timezone}: Caller, now: Date) {
  if (weekStart > dateIn(timezone, now)) throw invalid("That week hasn't begun.", 'weekStart');
}

export const handlers = [
  handle(routes.listScores, ({caller, query}, {db}) => listPublished(db, caller, query)),

  handle(routes.getScoreWeek, async ({caller, query, now}, {db}) => {
    const weekStart =
      query.weekStart ??
      (await latestWeek(db, caller)) ??
      weekStartOf(addDays(dateIn(caller.timezone, now), -7));
    const drivers = await driversInWeek(db, caller, weekStart);
    const awaitsNoEvents = drivers.some(
      ({score}) => score?.safetySource === 'counted' && score.safetyEvents === null,
    );
    return {weekStart, awaitsNoEvents, drivers};
  }),

  handle(routes.confirmNoEvents, ({caller, body: {weekStart}, now}, {db}) => {
    refuseFutureWeek(weekStart, caller, now);
    return db.transaction(tx => confirmNoEvents(tx, [weekStart], {fleetId: caller.fleetId, now}));
  }),

  handle(routes.listDriverScores, async ({caller, params, query}, {db}) => {
    const [driver, page] = await Promise.all([
      findDriver(db, caller, params.id),
      listEntries(db, caller, {...query, driverId: params.id}),
    ]);
    return {driverName: found(driver, 'driver').name, ...page};
  }),

  handle(routes.saveScore, ({caller, params: {id, weekStart}, body, now}, {db}) =>
    db.transaction(async tx => {
      found(await findDriver(tx, caller, id), 'driver');
      refuseFutureWeek(weekStart, caller, now);
      await typeScore(tx, {...body, driverId: id, weekStart}, {fleetId: caller.fleetId, now});
      return getEntry(tx, caller, id, weekStart);
    }),
  ),

  handle(routes.removeScore, async ({caller, params: {id, weekStart}}, {db}) => {
    found(await findDriver(db, caller, id), 'driver');
    await deleteEntry(db, caller, id, weekStart);
    announceChange(db, staffAnd(caller.fleetId, [id]), 'scores');
  }),

  handle(routes.linkScores, (call, services) => applyBatch(scoreImporter, call, services)),
];
