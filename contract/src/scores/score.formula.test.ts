import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {adviceFor, nextTier} from './advice';
import {
  METRICS,
  METRIC_SCALES,
  POINTS_POSSIBLE,
  TIERS,
  overallOf,
  pointsFor,
  tierOf,
  type Metrics,
} from './formula';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 1_000};

/** Multiples of 0.1 up to `max`. Subtracting turns fast-check's bias towards 0 into one towards `max`. */
const createTenthsArbitrary = (max: number) =>
  fc.integer({min: 0, max: max * 10}).map(tenths => (max * 10 - tenths) / 10);
const metricsArbitrary = fc.record({
  completionPct: createTenthsArbitrary(100),
  onTimePct: createTenthsArbitrary(100),
  packagesPerStop: createTenthsArbitrary(3),
  safetyEvents: fc.integer({min: 0, max: 14}),
});

const buildMetrics = (
  completionPct: number,
  onTimePct: number,
  packagesPerStop: number,
  safetyEvents: number,
): Metrics => ({completionPct, onTimePct, packagesPerStop, safetyEvents});

/** The formula in integer arithmetic, which has no rounding error. */
function computeExpectedOverall(metrics: Metrics) {
  const hundredths =
    3 * Math.round(metrics.completionPct * 10) +
    2 * Math.round(metrics.onTimePct * 10) +
    100 * Math.min(Math.round(metrics.packagesPerStop * 10), 20) +
    30 * Math.max(0, 100 - 10 * metrics.safetyEvents);
  return Math.floor((hundredths + 50) / 100);
}

describe('the overall score', () => {
  test('is 99 for 98 %, 96 %, 2.1 packages per stop and 0 events', () => {
    expect(overallOf(buildMetrics(98, 96, 2.1, 0))).toBe(99);
  });

  test('equals the formula in integer arithmetic, so a half always rounds up', () => {
    fc.assert(
      fc.property(
        metricsArbitrary,
        metrics => overallOf(metrics) === computeExpectedOverall(metrics),
      ),
      {...PROPERTY_OPTIONS, numRuns: 20_000},
    );
  });
});

describe('tiers', () => {
  const belowTopTierArbitrary = fc.integer({min: 0, max: 89});

  test.each([
    [100, 'Fantastic'],
    [90, 'Fantastic'],
    [89, 'Great'],
    [80, 'Great'],
    [79, 'Fair'],
    [70, 'Fair'],
    [69, 'Poor'],
    [0, 'Poor'],
  ])('%i is %s', (overall, expectedTier) => {
    expect(tierOf(overall)).toBe(expectedTier);
  });

  test('the top tier has no next tier', () => {
    expect(nextTier(90)).toBeUndefined();
  });

  test('the next tier is the one directly above', () => {
    fc.assert(
      fc.property(belowTopTierArbitrary, overall => {
        expect(nextTier(overall)?.tier).toBe(TIERS[TIERS.indexOf(tierOf(overall)) - 1]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('pointsAway is the smallest gain that reaches the next tier', () => {
    fc.assert(
      fc.property(belowTopTierArbitrary, overall => {
        const {tier, pointsAway = 0} = nextTier(overall) ?? {};
        expect(tierOf(overall + pointsAway)).toBe(tier);
        expect(tierOf(overall + pointsAway - 1)).toBe(tierOf(overall));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('advice', () => {
  test.each([
    [buildMetrics(99, 96.5, 1.5, 2), {metric: 'safetyEvents', target: 1, overall: 91}],
    [buildMetrics(99, 96, 1.2, 0), {metric: 'packagesPerStop', target: 1.6, overall: 95}],
    [buildMetrics(60, 99, 2, 1), {metric: 'completionPct', target: 80, overall: 91}],
    [buildMetrics(100, 100, 2, 30), {metric: 'safetyEvents', target: 5, overall: 85}],
    [buildMetrics(100, 100, 2.4, 0), undefined],
  ])('for %j is %j', (metrics, expectedAdvice) => {
    expect(adviceFor(metrics)).toEqual(expectedAdvice);
  });

  test('predicts the score that the formula gives for its target', () => {
    fc.assert(
      fc.property(metricsArbitrary, metrics => {
        const advice = adviceFor(metrics);
        fc.pre(advice !== undefined);
        expect(advice.overall).toBe(
          computeExpectedOverall({...metrics, [advice.metric]: advice.target}),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('always raises the score', () => {
    fc.assert(
      fc.property(metricsArbitrary, metrics => {
        const advice = adviceFor(metrics);
        fc.pre(advice !== undefined);
        expect(advice.overall).toBeGreaterThan(overallOf(metrics));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("gains at least half of any metric's lost points", () => {
    fc.assert(
      fc.property(metricsArbitrary, fc.constantFrom(...METRICS), (metrics, metric) => {
        const advice = adviceFor(metrics);
        fc.pre(advice !== undefined);
        const gainedPoints =
          pointsFor(advice.metric, advice.target) -
          pointsFor(advice.metric, metrics[advice.metric]);
        const lostPoints = POINTS_POSSIBLE[metric] - pointsFor(metric, metrics[metric]);
        expect(gainedPoints + 1e-9).toBeGreaterThan(lostPoints / 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is undefined only when no single metric can raise the score', () => {
    fc.assert(
      fc.property(metricsArbitrary, metrics => {
        const canImprove = METRICS.some(
          metric =>
            overallOf({...metrics, [metric]: METRIC_SCALES[metric].full}) > overallOf(metrics),
        );
        expect(adviceFor(metrics) !== undefined).toBe(canImprove);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
