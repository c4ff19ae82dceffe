import type {SafetySource, TypedScore} from '@vanside/contract';
import type {Db} from '../../platform/db';
import {invalid} from '../../platform/errors';
import {changesAnything, type Figures} from './figures';
import {lockScores} from './recount';
import {saveScores, type ScoreWriteContext} from './save';
import {loadWeeks} from './weeks';

function safetySourceOf({safetyEvents}: TypedScore, stored?: Figures): SafetySource {
  if (safetyEvents === null) return 'counted';
  if (safetyEvents === undefined) return stored?.safetySource ?? 'counted';
  const isAsImported = stored?.safetySource === 'imported' && stored.safetyEvents === safetyEvents;
  return isAsImported ? 'imported' : 'typed';
}

export async function typeScore(
  tx: Db,
  typed: TypedScore & Pick<Figures, 'driverId' | 'weekStart'>,
  context: ScoreWriteContext,
): Promise<void> {
  await lockScores(tx, context.fleetId);
  const weeks = await loadWeeks(tx, context.fleetId, [typed.weekStart]);
  const safetySource = safetySourceOf(typed, weeks.storedFor(typed));
  const change = weeks.changeBy({...typed, safetySource});
  if (change.before?.overall != null && change.after.overall === null) {
    throw invalid('That week has no safety events to count. Type the number.', 'safetyEvents');
  }
  await saveScores(tx, [change].filter(changesAnything), context);
}
