import {
  METRICS,
  hasAllMetrics,
  overallOf,
  tierOf,
  type PartialMetrics,
  type SafetySource,
  type ScoreEntry,
} from '@vanside/contract';

export type Figures = Omit<ScoreEntry, 'id' | 'revisedAt' | 'revisedFrom'>;

/** What one file, batch or form says of a driver's week. What it leaves out stays as it is. */
export interface Statement extends Partial<PartialMetrics> {
  driverId: string;
  weekStart: string;
  safetySource?: SafetySource;
}

export interface ScoreChange {
  before?: Figures;
  after: Figures;
}

/** `counted` is the driver's number of events, or null while the fleet has none for that week. */
export function merged(
  before: Figures | undefined,
  said: Statement,
  counted: number | null,
): Figures {
  const safetySource = said.safetySource ?? before?.safetySource ?? null;
  // A count stays known if the week's only event later moves away, or its score would vanish.
  const wasCounted = before?.safetySource === 'counted' && before.safetyEvents !== null;
  const metrics = {
    completionPct: said.completionPct ?? before?.completionPct ?? null,
    onTimePct: said.onTimePct ?? before?.onTimePct ?? null,
    packagesPerStop: said.packagesPerStop ?? before?.packagesPerStop ?? null,
    safetyEvents:
      safetySource === 'counted'
        ? (counted ?? (wasCounted ? 0 : null))
        : (said.safetyEvents ?? before?.safetyEvents ?? null),
  };
  const overall = hasAllMetrics(metrics) ? overallOf(metrics) : null;
  const tier = overall === null ? null : tierOf(overall);
  return {
    driverId: said.driverId,
    weekStart: said.weekStart,
    ...metrics,
    safetySource,
    overall,
    tier,
  };
}

export const changesMetrics = ({before, after}: ScoreChange) =>
  METRICS.some(metric => before?.[metric] !== after[metric]);

export const changesAnything = (change: ScoreChange) =>
  changesMetrics(change) || change.before?.safetySource !== change.after.safetySource;
