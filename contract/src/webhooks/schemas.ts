import {object, type InferType} from 'yup';
import {
  aFlag,
  aNumber,
  aString,
  anId,
  anInstant,
  choiceField,
  listField,
  listOf,
  oneOf,
  textField,
} from '../core';
import {WEBHOOK_EVENT_TYPES, WEBHOOK_TEST_EVENT_TYPE} from './events';

export const MAX_WEBHOOKS = 5;
export const WEBHOOK_LOG_RETENTION_DAYS = 30;

export const INVALID_WEBHOOK_URL = 'Enter a full web address, starting with https://.';
const EVENTS_REQUIRED = 'Choose at least one event.';

export const webhookBody = object({
  // The server accepts http only for a host in ALLOWED_HOSTS.
  url: textField('The address', 500)
    .required(INVALID_WEBHOOK_URL)
    .matches(/^https?:\/\/\S+$/i, INVALID_WEBHOOK_URL),
  events: listField(
    choiceField('An event', WEBHOOK_EVENT_TYPES).required(EVENTS_REQUIRED),
    WEBHOOK_EVENT_TYPES.length,
    'List each event once.',
  )
    .typeError('The events must be a list.')
    .required(EVENTS_REQUIRED)
    .min(1, EVENTS_REQUIRED),
});
export type WebhookInput = InferType<typeof webhookBody>;

export const webhookSchema = object({
  id: anId,
  url: aString,
  events: listOf(oneOf(WEBHOOK_EVENT_TYPES)),
  createdAt: anInstant,
  lastAttemptAt: anInstant.nullable(),
  lastAttemptFailed: aFlag,
  /** The number of deliveries with the status `failed`. */
  failedCount: aNumber,
});
export type Webhook = InferType<typeof webhookSchema>;

export const hasWebhookFailures = ({lastAttemptFailed, failedCount}: Webhook) =>
  lastAttemptFailed || failedCount > 0;

const DELIVERY_ERRORS = ['http_status', 'timeout', 'connection', 'forbidden_address'] as const;
export type WebhookDeliveryError = (typeof DELIVERY_ERRORS)[number];

export const webhookDeliverySchema = object({
  /** Sent as the `webhook-id` header of every attempt. */
  id: anId,
  type: oneOf([...WEBHOOK_EVENT_TYPES, WEBHOOK_TEST_EVENT_TYPE]),
  personName: aString.nullable(),
  /** `failed` means that no retry is scheduled. */
  status: oneOf(['pending', 'delivered', 'failed']),
  attemptCount: aNumber,
  responseStatus: aNumber.nullable(),
  error: oneOf(DELIVERY_ERRORS).nullable(),
  createdAt: anInstant,
  lastAttemptAt: anInstant.nullable(),
  nextAttemptAt: anInstant.nullable(),
});
export type WebhookDelivery = InferType<typeof webhookDeliverySchema>;
