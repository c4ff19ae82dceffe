/** The kinds that a person can switch off. */
export const TOGGLED_KINDS = ['route', 'safety', 'hr'] as const;
export type ToggledKind = (typeof TOGGLED_KINDS)[number];

export const NOTIFICATION_KINDS = [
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
export const NOTIFICATION_SUBJECTS = [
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

export interface PushMessage {
  id: string;
  /** Whom it is for: a shared phone shows only what belongs to the person signed in. */
  personId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  subject: NotificationSubject;
  /** Null when it is about several records, and so opens their list. */
  subjectId: string | null;
}
