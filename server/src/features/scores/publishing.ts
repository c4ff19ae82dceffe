import {dateInWords} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {announceChange, staffAnd} from '../../platform/live';
import {notify} from '../notifications';
import {changesMetrics, type ScoreChange} from './figures';
import {keyOf} from './weeks';

export interface Occasion {
  fleetId: string;
  now: Date;
  /** Drivers whom the same transaction has notified, so that they get one notification in all. */
  alreadyTold?: string[];
}

function writeScores(tx: Db, changes: ScoreChange[], {fleetId, now}: Occasion) {
  const rows = changes.map(change => ({
    ...change.after,
    revisedFrom: changesMetrics(change) ? change.before?.overall : null,
  }));
  return tx.all<{id: string; driverId: string; weekStart: string; active: boolean}>(sql`
    insert into weekly_scores as stored (
      driver_id, week_start, completion_pct, on_time_pct, packages_per_stop, safety_events,
      safety_source, overall, tier, revised_from, revised_at, fleet_id)
    select *, case when "revisedFrom" is not null then ${now}::timestamptz end, ${fleetId}
    from json_to_recordset(${JSON.stringify(rows)}) as given(
      "driverId" uuid, "weekStart" date, "completionPct" numeric, "onTimePct" numeric,
      "packagesPerStop" numeric, "safetyEvents" integer, "safetySource" text, overall integer,
      tier text, "revisedFrom" integer)
    on conflict (driver_id, week_start) do update set
      completion_pct = excluded.completion_pct, on_time_pct = excluded.on_time_pct,
      packages_per_stop = excluded.packages_per_stop, safety_events = excluded.safety_events,
      safety_source = excluded.safety_source, overall = excluded.overall, tier = excluded.tier,
      revised_from = coalesce(excluded.revised_from, stored.revised_from),
      revised_at = coalesce(excluded.revised_at, stored.revised_at)
    returning id, driver_id, week_start, (select active from people where people.id = driver_id)`);
}

const isNews = ({before, after}: ScoreChange) =>
  after.overall !== null && after.overall !== before?.overall;

/** Each driver's latest week whose overall score is new or different. */
function headlines(changes: ScoreChange[]): Map<string, ScoreChange> {
  const latest = new Map<string, ScoreChange>();
  for (const change of changes.filter(isNews)) {
    const {driverId, weekStart} = change.after;
    if (weekStart > (latest.get(driverId)?.after.weekStart ?? '')) latest.set(driverId, change);
  }
  return latest;
}

// The score itself stays off the lock screen.
const noticeOf = ({before, after}: ScoreChange, scoreId: string) =>
  ({
    personId: after.driverId,
    kind: 'score',
    title: before?.overall == null ? 'Your weekly score is in' : 'Your score was revised',
    body: `See how the week of ${dateInWords(after.weekStart)} went.`,
    subject: 'score',
    subjectId: scoreId,
  }) as const;

/** Stores the changes and tells each driver once. Answers whom it told. */
export async function saveScores(tx: Db, changes: ScoreChange[], occasion: Occasion) {
  if (changes.length === 0) return [];
  const written = await writeScores(tx, changes, occasion);

  const news = headlines(changes);
  occasion.alreadyTold?.forEach(driverId => news.delete(driverId));
  const notices = written.flatMap(score => {
    const change = news.get(score.driverId);
    return score.active && change && keyOf(change.after) === keyOf(score)
      ? noticeOf(change, score.id)
      : [];
  });
  await notify(tx, notices, occasion.now);

  const driverIds = new Set(written.map(({driverId}) => driverId));
  announceChange(tx, staffAnd(occasion.fleetId, [...driverIds]), 'scores');
  return notices.map(({personId}) => personId);
}
