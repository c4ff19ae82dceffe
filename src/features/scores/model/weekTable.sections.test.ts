import {tierOf, type DriverWeek} from '@vanside/contract';
import {buildWeekTable, countByTier, type WeekTableRow} from './weekTable';

const buildDriver = (
  name: string,
  overall: number,
  overallWeekBefore: number | null,
): DriverWeek => ({
  driverId: name,
  name,
  overallWeekBefore,
  score: {
    id: name,
    driverId: name,
    weekStart: '2026-12-27',
    completionPct: 99,
    onTimePct: 96,
    packagesPerStop: 2,
    safetyEvents: 0,
    safetySource: 'imported',
    overall,
    tier: tierOf(overall),
    revisedAt: null,
    revisedFrom: null,
  },
});

const DRIVERS = [
  buildDriver('Ana', 95, 94),
  buildDriver('Ben', 92, 80),
  buildDriver('Cy', 88, 83),
  buildDriver('Dee', 85, null),
  buildDriver('Eli', 60, 75),
  {driverId: 'Fay', name: 'Fay', score: null, overallWeekBefore: 99},
];

const listNames = (rows: WeekTableRow[]) => rows.map(({name}) => name);

test.each([
  ['Biggest movers', ['Ben', 'Cy', 'Eli']],
  ['No score yet', ['Fay']],
  ['Best first', ['Ana', 'Ben', 'Cy', 'Dee', 'Eli']],
])('the section "%s" lists %j', (section, expectedNames) => {
  const rows = buildWeekTable(DRIVERS, {search: ''}).filter(row => row.section === section);
  expect(listNames(rows)).toEqual(expectedNames);
});

test('a tier filter keeps only that tier', () => {
  expect(listNames(buildWeekTable(DRIVERS, {tier: 'Great', search: ''}))).toEqual(['Cy', 'Dee']);
});

test('a search lists a driver once', () => {
  expect(listNames(buildWeekTable(DRIVERS, {search: 'ben'}))).toEqual(['Ben']);
});

test('tier counts exclude drivers without a score', () => {
  expect(countByTier(DRIVERS).map(({count}) => count)).toEqual([2, 2, 0, 1]);
});
