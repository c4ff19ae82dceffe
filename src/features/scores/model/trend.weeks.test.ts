import {buildTrend, formatTrendSummary, getTrendAverage} from './trend';
import {plotTrend} from './trendPlot';

const latestWeek = '2026-12-27';
// The week of 2026-12-13 has no score.
const SCORES = [
  {weekStart: '2026-12-27', overall: 88},
  {weekStart: '2026-12-20', overall: 92},
  {weekStart: '2026-12-06', overall: 42},
];
const TREND = buildTrend(SCORES, {selectedWeek: latestWeek, latestWeek});
const PLOT_AREA = {width: 120, height: 100, paddingTop: 10, paddingBottom: 10};

test.each([
  ['2026-12-27', '2026-10-11', '2026-12-27'],
  ['2026-10-11', '2026-10-11', '2026-12-27'],
  ['2026-10-04', '2026-07-19', '2026-10-04'],
])('the trend for %s runs from %s to %s', (selectedWeek, expectedStart, expectedEnd) => {
  const weeks = buildTrend(SCORES, {selectedWeek, latestWeek});
  expect([weeks[0]?.weekStart, weeks.at(-1)?.weekStart]).toEqual([expectedStart, expectedEnd]);
});

test('a missing week splits the line into two segments', () => {
  const {segments} = plotTrend(TREND, PLOT_AREA);
  expect(segments.map(points => points.map(({weekStart}) => weekStart))).toEqual([
    ['2026-12-06'],
    ['2026-12-20', '2026-12-27'],
  ]);
});

test('the axis extends down to the lowest score', () => {
  expect(plotTrend(TREND, PLOT_AREA).segments[0]?.[0]?.y).toBeCloseTo(90);
});

test('the average excludes missing weeks', () => {
  expect(getTrendAverage(TREND)).toBe(74);
});

test('the accessibility summary has the endpoints, the range and the gap count', () => {
  expect(formatTrendSummary(TREND)).toBe(
    'From 42 in the week of December 6 to 88 in the week of December 27. Lowest 42, highest 92. 9 weeks without a score.',
  );
});
