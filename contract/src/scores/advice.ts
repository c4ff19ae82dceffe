import {
  METRICS,
  METRIC_SCALES,
  POINTS_POSSIBLE,
  TIERS,
  TIER_FLOORS,
  overallOf,
  pointsFor,
  type Metric,
  type Metrics,
  type Tier,
} from './formula';

export interface ScoreAdvice {
  metric: Metric;
  target: number;
  /** What the week would have scored with that one change. */
  overall: number;
}

// Targets are figures that people say: whole percents and events, and tenths of a package.
const STEPS_IN_ONE: Metrics = {
  completionPct: 1,
  onTimePct: 1,
  packagesPerStop: 10,
  safetyEvents: 1,
};

export function nextTier(overall: number): {tier: Tier; pointsAway: number} | undefined {
  const tier = TIERS.findLast(candidate => TIER_FLOORS[candidate] > overall);
  return tier && {tier, pointsAway: TIER_FLOORS[tier] - overall};
}

/** The value that wins back this share of the points that the metric lost. */
function targetFor(metric: Metric, value: number, share: number): number {
  const {none, full} = METRIC_SCALES[metric];
  const lost = 1 - pointsFor(metric, value) / POINTS_POSSIBLE[metric];
  const exact = full - (full - none) * lost * (1 - share);
  const steps = Number((exact * STEPS_IN_ONE[metric]).toFixed(9));
  return (full > none ? Math.ceil(steps) : Math.floor(steps)) / STEPS_IN_ONE[metric];
}

function bestChange(metrics: Metrics, share: number): ScoreAdvice {
  const {metric, target} = METRICS.map(metric => {
    const target = targetFor(metric, metrics[metric], share);
    return {metric, target, gain: pointsFor(metric, target) - pointsFor(metric, metrics[metric])};
  }).reduce((best, change) => (change.gain >= best.gain ? change : best));
  return {metric, target, overall: overallOf({...metrics, [metric]: target})};
}

/**
 * The one change that gains most. It asks for half of what a metric lost, which is within a week's
 * reach, and for all of it only when half wouldn't move the score.
 */
export function adviceFor(metrics: Metrics): ScoreAdvice | undefined {
  const overall = overallOf(metrics);
  return [0.5, 1].map(share => bestChange(metrics, share)).find(advice => advice.overall > overall);
}
