import {countOf, dateInWords, daysBetween} from '../core';
import {METRICS, missingMetrics, type Metric, type PartialMetrics} from './formula';

const DAYS_WITHOUT_YEAR = 180;

export const METRIC_LABELS: Record<Metric, string> = {
  completionPct: 'Completion',
  onTimePct: 'On time',
  packagesPerStop: 'Packages per stop',
  safetyEvents: 'Safety events',
};

/** "Week of Dec 27", with the year when it is far from today. */
export function weekInWords(weekStart: string, today: string): string {
  const isFar = Math.abs(daysBetween(weekStart, today)) > DAYS_WITHOUT_YEAR;
  return `Week of ${dateInWords(weekStart, isFar ? 'MMM D, YYYY' : 'MMM D')}`;
}

export const metricInWords = (metric: Metric, value: number) =>
  `${Number(value.toFixed(2))}${metric.endsWith('Pct') ? '%' : ''}`;

/** "99% · 96.5% · 1.5 · 2 events", with a dash for what is unknown. */
export const metricsInWords = (metrics: PartialMetrics) =>
  METRICS.map(metric => {
    const value = metrics[metric];
    if (value === null) return '–';
    return metric === 'safetyEvents' ? countOf(value, 'event') : metricInWords(metric, value);
  }).join(' · ');

/** "Completion 99.8% · Safety events 1". */
export const formatKnownMetrics = (metrics: PartialMetrics) =>
  METRICS.flatMap(metric => {
    const value = metrics[metric];
    return value === null ? [] : `${METRIC_LABELS[metric]} ${metricInWords(metric, value)}`;
  }).join(' · ');

/** "Missing: on time, packages per stop". */
export function formatMissingMetrics(metrics: PartialMetrics): string {
  const labels = missingMetrics(metrics).map(metric => METRIC_LABELS[metric].toLowerCase());
  return `Missing: ${labels.join(', ')}`;
}
