import {object, type InferType} from 'yup';
import {aDate, aString, anId, anInstant, listOf, oneOf} from '../core';

export const WEBHOOK_EVENT_TYPES = [
  'time_off.decided',
  'call_out.made',
  'inspection.failed',
  'document.signed',
  'person.deactivated',
] as const;
export type WebhookEventType = (typeof WEBHOOK_EVENT_TYPES)[number];

/** Sent on request, regardless of the webhook's subscriptions. */
export const WEBHOOK_TEST_EVENT_TYPE = 'webhook.test';

/** The fields specific to each event type: ids and dates, never a name or a reason. */
const webhookEventSchemas = {
  'time_off.decided': object({
    requestId: anId,
    status: oneOf(['Approved', 'Denied']),
    startDate: aDate,
    endDate: aDate,
  }),
  'call_out.made': object({requestId: anId, date: aDate}),
  'inspection.failed': object({
    inspectionId: anId,
    date: aDate,
    vanId: aString.nullable(),
    items: listOf(aString),
  }),
  'document.signed': object({documentId: anId, kind: aString, signedAt: anInstant}),
  'person.deactivated': object({}),
};

export type WebhookEvent = {
  [Type in WebhookEventType]: {
    type: Type;
    personId: string;
    data: InferType<(typeof webhookEventSchemas)[Type]>;
  };
}[WebhookEventType];

/** The fields that identify whom an event is about. A test event has only `fleetId`. */
const subjectSchema = object({
  fleetId: anId,
  personId: anId,
  externalId: aString.nullable(),
  payrollId: aString.nullable(),
});

/** The schema of the request body that a receiver gets for `type`. */
export const buildWebhookPayloadSchema = (type: WebhookEventType) =>
  object({
    type: oneOf([type]),
    timestamp: anInstant,
    data: subjectSchema.shape(webhookEventSchemas[type].fields),
  });
