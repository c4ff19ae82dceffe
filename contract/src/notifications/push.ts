import {object, type InferType} from 'yup';
import {DAY_MS, aString, anId, anInstant, oneOf} from '../core';

/** The kinds that a person can switch off. */
export const TOGGLED_KINDS = ['route', 'safety', 'hr'] as const;
export type ToggledKind = (typeof TOGGLED_KINDS)[number];

/** The field of `Me` that holds each toggle. */
export const TOGGLE_FIELDS = {
  route: 'notifyRoute',
  safety: 'notifySafety',
  hr: 'notifyHR',
} as const satisfies Record<ToggledKind, string>;

const NOTIFICATION_KINDS = [
  ...TOGGLED_KINDS,
  'message',
  'document',
  'score',
  'bag-order',
  'inspection',
  'call-out',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a notification is about, which decides the screen that a tap opens. */
const NOTIFICATION_SUBJECTS = [
  'assignment',
  'safety-event',
  'request',
  'thread',
  'document',
  'score',
  'bag-order',
  'inspection',
  'roster',
] as const;
export type NotificationSubject = (typeof NOTIFICATION_SUBJECTS)[number];

/** An older notification stays in the list, but the phone no longer displays an alert for it. */
export const ALERT_TTL_MS = DAY_MS;

export const pushMessageSchema = object({
  id: anId,
  /** The recipient. A shared phone displays only the messages of the signed-in person. */
  personId: anId,
  kind: oneOf(NOTIFICATION_KINDS),
  title: aString,
  body: aString,
  subject: oneOf(NOTIFICATION_SUBJECTS),
  /** The record's id, or a score's `weekStart`. Null for several records, which opens their list. */
  subjectId: aString.nullable(),
  createdAt: anInstant,
});
export type PushMessage = InferType<typeof pushMessageSchema>;
