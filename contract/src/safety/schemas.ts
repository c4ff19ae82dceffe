import {object, type InferType} from 'yup';
import {aDate, aFlag, aNumber, aString, anId, anInstant, oneOf} from '../core';
import {weeklyScore} from '../scores/schemas';
import {SEVERITIES} from './severity';

export const SAFETY_EVENT_STATES = ['New', 'Reviewed', 'Disputed', 'Upheld', 'Dismissed'] as const;
export type SafetyEventState = (typeof SAFETY_EVENT_STATES)[number];

export const safetyEventSchema = object({
  id: anId,
  driverId: anId,
  driverName: aString,
  externalId: aString,
  /** As the source spelled it. `getSafetyEventType` gives the display label. */
  type: aString,
  description: aString.nullable(),
  occurredAt: anInstant,
  /** The fleet's date at `occurredAt`. */
  date: aDate,
  severity: oneOf(SEVERITIES),
  affectsScore: aFlag,
  /** Derived from the four timestamps below. */
  state: oneOf(SAFETY_EVENT_STATES),
  reviewedAt: anInstant.nullable(),
  disputedAt: anInstant.nullable(),
  upheldAt: anInstant.nullable(),
  dismissedAt: anInstant.nullable(),
  /** Signed and short-lived. Null without a clip or without the camera integration. */
  videoUrl: aString.nullable(),
  videoUrlExpiresAt: anInstant.nullable(),
});
export type SafetyEvent = InferType<typeof safetyEventSchema>;

export const safetyEventDetailSchema = safetyEventSchema.shape({
  clipOffsetSeconds: aNumber.nullable(),
  isClipPending: aFlag,
  /** Why the download of `clipUrl` was abandoned. Always null for a driver. */
  clipError: aString.nullable(),
  disputeReason: aString.nullable(),
  deciderName: aString.nullable(),
  decisionComment: aString.nullable(),
  /** From the driver's assignment on `date`. */
  routeCode: aString.nullable(),
  vanId: aString.nullable(),
  /** The driver's published score for the week of `date`. */
  score: weeklyScore.pick(['overall', 'safetyEvents', 'safetySource']).nullable(),
});
export type SafetyEventDetail = InferType<typeof safetyEventDetailSchema>;

/** Dismissed events count toward neither field. */
export const safetySummarySchema = object({
  unreviewedCount: aNumber,
  lastEventDate: aDate.nullable(),
});
export type SafetySummary = InferType<typeof safetySummarySchema>;
