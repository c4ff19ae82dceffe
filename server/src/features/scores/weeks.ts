import {sql, type Db} from '../../platform/db';
import {merged, type Figures, type ScoreChange, type Statement} from './figures';
import {SCORE_FIELDS} from './queries';

type DriverWeekKey = Pick<Figures, 'driverId' | 'weekStart'>;

export const keyOf = ({driverId, weekStart}: DriverWeekKey) => `${driverId} ${weekStart}`;

/** A fleet's stored scores and counts of safety events in these weeks. */
export async function loadWeeks(db: Db, fleetId: string, weekStarts: string[]) {
  const scores = await db.all<Figures>(sql`
    select ${SCORE_FIELDS} from weekly_scores
    where fleet_id = ${fleetId} and week_start = any(${weekStarts})`);
  const tallies = await db.all<DriverWeekKey & {events: number}>(sql`
    select week_start, driver_id, count(*) filter (where affects_score and dismissed_at is null) as events
    from unnest(${weekStarts}::date[]) week_start
    join safety_events on fleet_id = ${fleetId} and date between week_start and week_start + 6
    group by week_start, driver_id`);
  const eventless = await db.all<{weekStart: string}>(sql`
    select week_start from eventless_weeks
    where fleet_id = ${fleetId} and week_start = any(${weekStarts})`);

  const stored = new Map(scores.map(score => [keyOf(score), score]));
  const events = new Map(tallies.map(tally => [keyOf(tally), tally.events]));
  const countable = new Set([...tallies, ...eventless].map(({weekStart}) => weekStart));

  return {
    scores,
    storedFor: (week: DriverWeekKey) => stored.get(keyOf(week)),
    /** No events at all more often means that the safety file hasn't come than a perfect week. */
    isCountable: (weekStart: string) => countable.has(weekStart),
    changeBy(said: Statement, {noEvents = false} = {}): ScoreChange {
      const before = stored.get(keyOf(said));
      const isKnown = noEvents || countable.has(said.weekStart);
      return {before, after: merged(before, said, isKnown ? (events.get(keyOf(said)) ?? 0) : null)};
    },
  };
}
