import {TIERS, type DriverWeek, type Tier} from '@vanside/contract';
import {matchesSearch} from '@/shared/ui/matchesSearch';

const MAX_DELTAS_PER_DIRECTION = 2;

export interface WeekTableRow extends DriverWeek {
  section: string;
  /** Points gained since the previous week; 0 when either week has no score. */
  delta: number;
}

export const hasPublishedScore = ({score}: DriverWeek) => score?.overall != null;

function getDelta({score, overallWeekBefore}: DriverWeek): number {
  if (score?.overall == null || overallWeekBefore === null) return 0;
  return score.overall - overallWeekBefore;
}

/** The largest gains, then the largest losses. */
function selectLargestDeltas(drivers: DriverWeek[]): DriverWeek[] {
  const sorted = [...drivers].sort((a, b) => Math.abs(getDelta(b)) - Math.abs(getDelta(a)));
  return [
    ...sorted.filter(driver => getDelta(driver) > 0).slice(0, MAX_DELTAS_PER_DIRECTION),
    ...sorted.filter(driver => getDelta(driver) < 0).slice(0, MAX_DELTAS_PER_DIRECTION),
  ];
}

const buildSection = (section: string, drivers: DriverWeek[]): WeekTableRow[] =>
  drivers.map(driver => ({...driver, section, delta: getDelta(driver)}));

export function buildWeekTable(
  drivers: DriverWeek[],
  {tier, search}: {tier?: Tier; search: string},
): WeekTableRow[] {
  const matches = drivers.filter(({name}) => matchesSearch(search, name));
  if (tier) {
    const driversInTier = matches.filter(({score}) => score?.tier === tier);
    return buildSection(tier, driversInTier);
  }
  const unscoredDrivers = matches.filter(driver => !hasPublishedScore(driver));
  return [
    ...buildSection('Biggest movers', search ? [] : selectLargestDeltas(drivers)),
    ...buildSection('No score yet', unscoredDrivers),
    ...buildSection('Best first', matches.filter(hasPublishedScore)),
  ];
}

export const countByTier = (drivers: DriverWeek[]) =>
  TIERS.map(tier => ({tier, count: drivers.filter(({score}) => score?.tier === tier).length}));
