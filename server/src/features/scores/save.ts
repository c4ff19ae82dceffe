import {sql, type Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import {changesMetrics, type ScoreChange} from './figures';
import {notifyScoreChanges} from './notifications';

export interface ScoreWriteContext {
  fleetId: string;
  now: Date;
  /** Drivers whom the same transaction has notified, so that they get one notification in all. */
  notifiedDriverIds?: string[];
}

function upsertScores(tx: Db, changes: ScoreChange[], {fleetId, now}: ScoreWriteContext) {
  const rows = changes.map(change => ({
    ...change.after,
    revisedFrom: changesMetrics(change) ? change.before?.overall : null,
  }));
  return tx.run(sql`
    insert into weekly_scores as stored (
      driver_id, week_start, completion_pct, on_time_pct, packages_per_stop, safety_events,
      safety_source, overall, tier, revised_from, revised_at, fleet_id)
    select *, case when "revisedFrom" is not null then ${now}::timestamptz end, ${fleetId}
    from json_to_recordset(${JSON.stringify(rows)}) as input(
      "driverId" uuid, "weekStart" date, "completionPct" numeric, "onTimePct" numeric,
      "packagesPerStop" numeric, "safetyEvents" integer, "safetySource" text, overall integer,
      tier text, "revisedFrom" integer)
    on conflict (driver_id, week_start) do update set
      completion_pct = excluded.completion_pct, on_time_pct = excluded.on_time_pct,
      packages_per_stop = excluded.packages_per_stop, safety_events = excluded.safety_events,
      safety_source = excluded.safety_source, overall = excluded.overall, tier = excluded.tier,
      revised_from = coalesce(excluded.revised_from, stored.revised_from),
      revised_at = coalesce(excluded.revised_at, stored.revised_at)`);
}

/** Stores `changes` and notifies each active driver once. Returns the notified drivers' ids. */
export async function saveScores(tx: Db, changes: ScoreChange[], context: ScoreWriteContext) {
  if (changes.length === 0) return [];
  const {fleetId, now} = context;
  await upsertScores(tx, changes, context);

  const driverIds = [...new Set(changes.map(({after}) => after.driverId))];
  announceChange(tx, staffAnd(fleetId, driverIds), 'scores');

  const skippedIds = new Set(context.notifiedDriverIds);
  const unreportedChanges = changes.filter(({after}) => !skippedIds.has(after.driverId));
  return notifyScoreChanges(tx, unreportedChanges, now);
}
