import {weekStartOf} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {lockImports} from '../imports';
import {changesAnything} from './figures';
import {saveScores, type ScoreWriteContext} from './save';
import {loadWeeks} from './weeks';

/** Whatever changes a fleet's scores waits its turn with the imports of scores. */
export const lockScores = (tx: Db, fleetId: string) => lockImports(tx, fleetId, 'scores');

/**
 * Brings counted scores in line with the safety events of the weeks that hold these dates. It
 * covers the whole fleet, since a week's first event also settles everyone else's count at zero.
 */
export async function recountScores(
  tx: Db,
  dates: string[],
  context: ScoreWriteContext,
): Promise<void> {
  if (dates.length === 0) return;
  await lockScores(tx, context.fleetId);
  const weekStarts = new Set([...new Set(dates)].map(weekStartOf));
  const weeks = await loadWeeks(tx, context.fleetId, [...weekStarts]);
  const changes = weeks.scores
    .filter(({safetySource}) => safetySource === 'counted')
    .map(({driverId, weekStart}) => weeks.changeBy({driverId, weekStart}));
  await saveScores(tx, changes.filter(changesAnything), context);
}

export async function confirmNoEvents(tx: Db, weekStarts: string[], context: ScoreWriteContext) {
  await lockScores(tx, context.fleetId);
  await tx.run(sql`
    insert into eventless_weeks (fleet_id, week_start)
    select ${context.fleetId}, unnest(${weekStarts}::date[]) on conflict do nothing`);
  await recountScores(tx, weekStarts, context);
}
