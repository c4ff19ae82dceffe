import {object, type InferType} from 'yup';
import {ABSENCE_TYPES, assignmentSchema} from '../assignments';
import {DRIVERS, aDate, aNumber, anId, anInstant, oneOf, route} from '../core';
import {DOCUMENT_KINDS} from '../documents';
import {TIERS} from '../scores';

const todaySchema = object({
  date: aDate,
  assignment: assignmentSchema.nullable(),
  nextAssignment: assignmentSchema.nullable(),
  inspection: object({id: anId, failCount: aNumber, performedAt: anInstant}).nullable(),
  /** Open defects on today's van. */
  vanDefects: aNumber,
  score: object({
    weekStart: aDate,
    overall: aNumber,
    tier: oneOf(TIERS),
    /** Against the week before, when that has a score. */
    change: aNumber.nullable(),
  }).nullable(),
  /** How many documents wait for a signature, and the most pressing of them. */
  toSign: object({
    count: aNumber,
    id: anId,
    kind: oneOf(DOCUMENT_KINDS),
    dueDate: aDate.nullable(),
  }).nullable(),
  /** How many recent safety events the driver has yet to review, and the latest of them. */
  toReview: object({count: aNumber, id: anId}).nullable(),
  /** The absence that covers today, or else the next one. */
  absence: object({
    id: anId,
    type: oneOf(ABSENCE_TYPES),
    startDate: aDate,
    endDate: aDate,
  }).nullable(),
});
export type Today = InferType<typeof todaySchema>;

export const homeRoutes = {
  getToday: route({
    method: 'GET',
    path: '/me/today',
    summary: 'All that Home shows',
    access: DRIVERS,
    response: todaySchema,
    topics: ['assignments', 'inspections', 'scores', 'documents', 'safety-events', 'requests'],
  }),
};
