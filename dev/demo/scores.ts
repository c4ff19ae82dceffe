import {addDays, weekStartOf, type Metrics} from '@vanside/contract';
import {saveScores} from '../../server/src/features/scores/save';
import {loadWeeks} from '../../server/src/features/scores/weeks';
import type {DemoSeed} from './fleet';

// Latest week first. The overall score rises from 72 to 88.
const FIRST_DRIVER_METRICS: Metrics[] = [
  {completionPct: 99, onTimePct: 96.5, packagesPerStop: 1.5, safetyEvents: 2},
  {completionPct: 98.6, onTimePct: 95, packagesPerStop: 1.5, safetyEvents: 3},
  {completionPct: 98, onTimePct: 93.5, packagesPerStop: 1.3, safetyEvents: 3},
  {completionPct: 99.2, onTimePct: 96, packagesPerStop: 1.4, safetyEvents: 2},
  {completionPct: 99.4, onTimePct: 97, packagesPerStop: 1.5, safetyEvents: 1},
  {completionPct: 98.8, onTimePct: 95.5, packagesPerStop: 1.3, safetyEvents: 2},
  {completionPct: 97.9, onTimePct: 92, packagesPerStop: 1.2, safetyEvents: 3},
  {completionPct: 98.1, onTimePct: 94, packagesPerStop: 1.4, safetyEvents: 3},
  {completionPct: 97.5, onTimePct: 91, packagesPerStop: 1.4, safetyEvents: 4},
  {completionPct: 96.8, onTimePct: 89.5, packagesPerStop: 1.2, safetyEvents: 5},
  {completionPct: 97, onTimePct: 90, packagesPerStop: 1.1, safetyEvents: 4},
  {completionPct: 96.2, onTimePct: 87, packagesPerStop: 1.1, safetyEvents: 5},
];

/** Deterministic: a constant offset for each driver, plus one that varies by week. */
function generateMetrics(driverIndex: number, weekIndex: number): Metrics {
  const driverOffset = (driverIndex * 5) % 8;
  const weekOffset = (driverIndex * 3 + weekIndex * (2 + (driverIndex % 3))) % 7;
  return {
    completionPct: (998 - driverOffset * 5 - weekOffset * 2) / 10,
    onTimePct: (990 - driverOffset * 20 - weekOffset * 10) / 10,
    packagesPerStop: (21 - driverOffset - weekOffset) / 10,
    safetyEvents: Math.floor((driverOffset + weekOffset) / 4),
  };
}

/** Undefined for one week of the second driver, so that their graph has a gap. */
function getMetrics(driverIndex: number, weekIndex: number): Metrics | undefined {
  if (driverIndex === 0) return FIRST_DRIVER_METRICS[weekIndex];
  if (driverIndex === 1 && weekIndex === 4) return undefined;
  return generateMetrics(driverIndex, weekIndex);
}

export const seedScores: DemoSeed = async ({fleetId, drivers, today}, {db, clock}) => {
  const weekStarts = FIRST_DRIVER_METRICS.map((_, index) =>
    weekStartOf(addDays(today, -7 * (index + 1))),
  );
  const weeks = await loadWeeks(db, fleetId, weekStarts);
  const driverIds = drivers.map(({personId}) => personId);

  // The last driver gets no scores, to show the empty state.
  const changes = driverIds.slice(0, -1).flatMap((driverId, driverIndex) =>
    weekStarts.flatMap((weekStart, weekIndex) => {
      const metrics = getMetrics(driverIndex, weekIndex);
      if (!metrics || weeks.storedFor({driverId, weekStart})) return [];
      const safetySource = weekIndex === 0 && weeks.isCountable(weekStart) ? 'counted' : 'imported';
      return weeks.changeBy({driverId, weekStart, safetySource, ...metrics});
    }),
  );
  await saveScores(db, changes, {fleetId, now: clock(), notifiedDriverIds: driverIds});
};
