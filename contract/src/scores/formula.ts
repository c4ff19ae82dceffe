export const METRICS = ['completionPct', 'onTimePct', 'packagesPerStop', 'safetyEvents'] as const;
export type Metric = (typeof METRICS)[number];
export type Metrics = Record<Metric, number>;
/** Null is unknown, which is never taken for zero. */
export type PartialMetrics = Record<Metric, number | null>;

export const TIERS = ['Fantastic', 'Great', 'Fair', 'Poor'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_FLOORS: Record<Tier, number> = {Fantastic: 90, Great: 80, Fair: 70, Poor: 0};

export const POINTS_POSSIBLE: Metrics = {
  completionPct: 30,
  onTimePct: 20,
  packagesPerStop: 20,
  safetyEvents: 30,
};

/** Each metric earns its points evenly between these two values. */
export const METRIC_SCALES: Record<Metric, {none: number; full: number}> = {
  completionPct: {none: 0, full: 100},
  onTimePct: {none: 0, full: 100},
  packagesPerStop: {none: 0, full: 2},
  safetyEvents: {none: 10, full: 0},
};

export function pointsFor(metric: Metric, value: number): number {
  const {none, full} = METRIC_SCALES[metric];
  const points = (POINTS_POSSIBLE[metric] * (value - none)) / (full - none);
  return Math.min(Math.max(points, 0), POINTS_POSSIBLE[metric]);
}

export function overallOf(metrics: Metrics): number {
  const points = METRICS.reduce((sum, metric) => sum + pointsFor(metric, metrics[metric]), 0);
  // Binary fractions can leave 89.5 a hair short, which would cost the driver a tier.
  return Math.round(Number(points.toFixed(9)));
}

export const tierOf = (overall: number): Tier =>
  TIERS.find(tier => overall >= TIER_FLOORS[tier]) ?? 'Poor';

export const missingMetrics = (metrics: PartialMetrics) =>
  METRICS.filter(metric => metrics[metric] === null);

export const hasAllMetrics = <Known extends PartialMetrics>(
  metrics: Known,
): metrics is Known & Metrics => missingMetrics(metrics).length === 0;
