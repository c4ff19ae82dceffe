import {
  adviceFor,
  countOf,
  metricInWords,
  nextTier,
  type Metrics,
  type ScoreAdvice,
} from '@vanside/contract';

export function formatTierDistance(overall: number): string {
  const next = nextTier(overall);
  return next ? `${countOf(next.pointsAway, 'point')} from ${next.tier}` : 'In the top tier';
}

function formatTarget({metric, target}: ScoreAdvice, metrics: Metrics): string {
  switch (metric) {
    case 'completionPct':
      return `${metricInWords(metric, target)} completion`;
    case 'onTimePct':
      return `${metricInWords(metric, target)} on time`;
    case 'packagesPerStop':
      return `${countOf(target, 'package')} per stop`;
    case 'safetyEvents': {
      const reduction = metrics.safetyEvents - target;
      return reduction === 1 ? 'One fewer safety event' : `${reduction} fewer safety events`;
    }
  }
}

export function formatAdvice(metrics: Metrics): string {
  const advice = adviceFor(metrics);
  return advice
    ? `${formatTarget(advice, metrics)} would have made it ${advice.overall}.`
    : 'Nothing to fix. Keep it up.';
}
