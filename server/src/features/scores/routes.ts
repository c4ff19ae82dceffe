import {addDays, routes, weekStartOf} from '@vanside/contract';
import type {Caller} from '../../platform/caller';
import {invalid} from '../../platform/errors';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {announceChange, staffAnd} from '../../platform/live';
import {applyBatch} from '../imports';
import {requireDriver, requirePerson} from '../people';
import {scoreImporter} from './importer';
import {typeScore} from './manual-scores';
import {
  deleteEntry,
  driversInWeek,
  getEntry,
  latestWeek,
  listEntries,
  listPublished,
} from './queries';
import {confirmNoEvents, lockScores} from './recount';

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
      requirePerson(db, caller, params.id),
      listEntries(db, caller, {...query, driverId: params.id}),
    ]);
    return {driverName: driver.name, ...page};
  }),

  handle(routes.saveScore, ({caller, params: {id, weekStart}, body, now}, {db}) =>
    db.transaction(async tx => {
      await requireDriver(tx, caller, id);
      refuseFutureWeek(weekStart, caller, now);
      await typeScore(tx, {...body, driverId: id, weekStart}, {fleetId: caller.fleetId, now});
      return getEntry(tx, caller, id, weekStart);
    }),
  ),

  handle(routes.removeScore, ({caller, params: {id, weekStart}}, {db}) =>
    db.transaction(async tx => {
      await requirePerson(tx, caller, id);
      // Otherwise a concurrent recount would insert the row again.
      await lockScores(tx, caller.fleetId);
      await deleteEntry(tx, caller, id, weekStart);
      announceChange(tx, staffAnd(caller.fleetId, [id]), 'scores');
    }),
  ),

  handle(routes.linkScores, (call, services) => applyBatch(scoreImporter, call, services)),
];
