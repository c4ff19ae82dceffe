import {object, type InferType} from 'yup';
import {aDate, aNumber, aString, anId, anInstant, listOf, oneOf} from '../core';

export const REQUEST_TYPES = ['TimeOff', 'CallOut', 'Concern'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_DECISIONS = ['Approved', 'Denied'] as const;

const aStatus = oneOf(['Pending', ...REQUEST_DECISIONS]);

export const requestSchema = object({
  id: anId,
  driverId: anId,
  driverName: aString,
  type: oneOf(REQUEST_TYPES),
  startDate: aDate.nullable(),
  endDate: aDate.nullable(),
  reason: aString,
  status: aStatus,
  reviewerId: anId.nullable(),
  reviewerName: aString.nullable(),
  reviewerComment: aString.nullable(),
  createdAt: anInstant,
  decidedAt: anInstant.nullable(),
  cancelledAt: anInstant.nullable(),
});
export type HrRequest = InferType<typeof requestSchema>;

const otherAbsenceSchema = object({
  id: anId,
  driverId: anId,
  driverName: aString,
  type: oneOf(REQUEST_TYPES),
  status: aStatus,
  startDate: aDate,
  endDate: aDate.nullable(),
});
export type OtherAbsence = InferType<typeof otherAbsenceSchema>;

export const requestInContextSchema = requestSchema.shape({
  /** 2 for a waiting call-out, 1 for anything else waiting, 0 once settled. */
  urgency: aNumber,
  /** Who else is off, or has asked to be, on a waiting request's days. Empty for a driver. */
  othersOff: listOf(otherAbsenceSchema),
});
export type RequestInContext = InferType<typeof requestInContextSchema>;

export const awaitsDecision = ({status, cancelledAt}: HrRequest) =>
  status === 'Pending' && !cancelledAt;
