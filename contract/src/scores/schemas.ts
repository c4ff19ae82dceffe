import {object, type InferType} from 'yup';
import {
  aDate,
  aFlag,
  aNumber,
  aString,
  anId,
  anInstant,
  dateField,
  listOf,
  numberField,
  oneOf,
  weekStartOf,
  wholeField,
} from '../core';
import {TIERS} from './formula';
import {METRIC_LABELS} from './words';

/** Only a counted figure follows the week's safety events. The others stay as they were given. */
const SAFETY_SOURCES = ['imported', 'typed', 'counted'] as const;
export type SafetySource = (typeof SAFETY_SOURCES)[number];

export const metricRules = {
  completionPct: numberField(METRIC_LABELS.completionPct, 0, 100),
  onTimePct: numberField(METRIC_LABELS.onTimePct, 0, 100),
  packagesPerStop: numberField(METRIC_LABELS.packagesPerStop, 0, 50),
  safetyEvents: wholeField(METRIC_LABELS.safetyEvents, 0, 999),
};

export const sundayField = dateField('The week').test({
  name: 'sunday',
  message: 'A week starts on a Sunday.',
  test: date => !date || weekStartOf(date) === date,
});

/** An empty metric keeps what is stored, but an empty safety count is counted from events. */
export const typedScore = object({
  completionPct: metricRules.completionPct.nullable(),
  onTimePct: metricRules.onTimePct.nullable(),
  packagesPerStop: metricRules.packagesPerStop.nullable(),
  safetyEvents: metricRules.safetyEvents.nullable(),
});
export type TypedScore = InferType<typeof typedScore>;

/** A week as staff see it, which may still lack some metrics and so an overall score. */
export const scoreEntry = object({
  id: anId,
  driverId: anId,
  weekStart: aDate,
  completionPct: aNumber.nullable(),
  onTimePct: aNumber.nullable(),
  packagesPerStop: aNumber.nullable(),
  safetyEvents: aNumber.nullable(),
  safetySource: oneOf(SAFETY_SOURCES).nullable(),
  overall: aNumber.nullable(),
  tier: oneOf(TIERS).nullable(),
  /** When a published score last changed, and the overall score before that. */
  revisedAt: anInstant.nullable(),
  revisedFrom: aNumber.nullable(),
});
export type ScoreEntry = InferType<typeof scoreEntry>;

export const weeklyScore = scoreEntry.shape({
  completionPct: aNumber,
  onTimePct: aNumber,
  packagesPerStop: aNumber,
  safetyEvents: aNumber,
  safetySource: oneOf(SAFETY_SOURCES),
  overall: aNumber,
  tier: oneOf(TIERS),
});
export type WeeklyScore = InferType<typeof weeklyScore>;

export const isPublished = (entry: ScoreEntry): entry is WeeklyScore => entry.overall !== null;

const driverWeek = object({
  driverId: anId,
  name: aString,
  score: scoreEntry.nullable(),
  overallWeekBefore: aNumber.nullable(),
});
export type DriverWeek = InferType<typeof driverWeek>;

export const scoreWeek = object({
  weekStart: aDate,
  /** Some scores wait for staff to say that the week had no safety events. */
  awaitsNoEvents: aFlag,
  drivers: listOf(driverWeek),
});
