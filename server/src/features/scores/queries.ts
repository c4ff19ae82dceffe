import type {DriverWeek, RouteQuery, ScoreEntry, WeeklyScore, routes} from '@vanside/contract';
import {inScope, type Caller} from '../../platform/caller';
import {raw, selectPage, sql, type Db} from '../../platform/db';

export const SCORE_FIELDS = raw(`
  id, driver_id, week_start, completion_pct, on_time_pct, packages_per_stop, safety_events,
  safety_source, overall, tier, revised_at, revised_from`);

type ScoreQuery = RouteQuery<typeof routes.listScores>;

const selectScores = (caller: Caller, driverId?: string) =>
  sql`select ${SCORE_FIELDS} from weekly_scores score where ${inScope(caller, 'score', driverId)}`;

export const listPublished = (db: Db, caller: Caller, query: ScoreQuery) =>
  selectPage<WeeklyScore>(
    db,
    sql`${selectScores(caller, query.driverId)} and overall is not null`,
    query,
    {by: ['weekStart', 'driverId']},
  );

export const listEntries = (db: Db, caller: Caller, query: ScoreQuery) =>
  selectPage<ScoreEntry>(db, selectScores(caller, query.driverId), query, {
    by: ['weekStart', 'driverId'],
  });

export const getEntry = (db: Db, caller: Caller, driverId: string, weekStart: string) =>
  db.one<ScoreEntry>(sql`${selectScores(caller, driverId)} and week_start = ${weekStart}`);

export const deleteEntry = (db: Db, caller: Caller, driverId: string, weekStart: string) =>
  db.run(sql`
    delete from weekly_scores score
    where ${inScope(caller, 'score', driverId)} and week_start = ${weekStart}`);

export async function latestWeek(db: Db, {fleetId}: Caller) {
  const {weekStart} = await db.one<{weekStart: string | null}>(sql`
    select max(week_start) as week_start from weekly_scores where fleet_id = ${fleetId}`);
  return weekStart;
}

/** The active drivers, and anyone since deactivated who has a score that week. Best first. */
export async function driversInWeek(db: Db, {fleetId}: Caller, weekStart: string) {
  type Joined = Omit<DriverWeek, 'score' | 'driverId'> & {personId: string} & (
      ScoreEntry | {id: null}
    );
  const rows = await db.all<Joined>(sql`
    select driver.id as person_id, driver.name, score.*,
      (select overall from weekly_scores
        where driver_id = driver.id and week_start = ${weekStart}::date - 7) as overall_week_before
    from people driver
    left join (select ${SCORE_FIELDS} from weekly_scores
      where fleet_id = ${fleetId} and week_start = ${weekStart}) score on score.driver_id = driver.id
    where driver.fleet_id = ${fleetId}
      and (driver.active and driver.role = 'Driver' or score.id is not null)
    order by score.overall desc nulls last, driver.name`);
  return rows.map(({personId, name, overallWeekBefore, ...score}): DriverWeek => ({
    driverId: personId,
    name,
    overallWeekBefore,
    score: score.id === null ? null : score,
  }));
}
