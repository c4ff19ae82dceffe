import {weekStartOf} from '@vanside/contract';
import {sql, type Db} from '../../platform/db';
import {lockImports} from '../imports';
import {changesAnything} from './figures';
import {saveScores, type Occasion} from './publishing';
import {loadWeeks} from './weeks';

/** Whatever changes a fleet's scores waits its turn with the imports of scores. */
export const lockScores = (tx: Db, fleetId: string) => lockImports(tx, fleetId, 'scores');

/**
 * Brings counted scores in line with the safety events of the weeks that hold these dates. It
 * covers the whole fleet, since a week's first event also settles everyone else's count at zero.
 */
export async function recountScores(tx: Db, dates: string[], occasion: Occasion): Promise<void> {
  if (dates.length === 0) return;
  await lockScores(tx, occasion.fleetId);
  const weekStarts = new Set([...new Set(dates)].map(weekStartOf));
  const weeks = await loadWeeks(tx, occasion.fleetId, [...weekStarts]);
  const changes = weeks.scores
    .filter(({safetySource}) => safetySource === 'counted')
    .map(({driverId, weekStart}) => weeks.changeBy({driverId, weekStart}));
  await saveScores(tx, changes.filter(changesAnything), occasion);
}

export async function confirmNoEvents(tx: Db, weekStarts: string[], occasion: Occasion) {
  await lockScores(tx, occasion.fleetId);
  await tx.run(sql`
    insert into eventless_weeks (fleet_id, week_start)
    select ${occasion.fleetId}, unnest(${weekStarts}::date[]) on conflict do nothing`);
  await recountScores(tx, weekStarts, occasion);
}
