import {object, type InferType} from 'yup';
import {aFlag, aNumber, aString, anId, anInstant, oneOf, type Role} from '../core';

export const THREAD_KINDS = ['Dispatch', 'HR'] as const;
export type ThreadKind = (typeof THREAD_KINDS)[number];

export const INBOX_FILTERS = ['unread', 'awaitingReply'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

/** A thread has two sides: its driver, and the staff, who share one desk. */
export type ThreadSide = 'driver' | 'staff';

export const sideOf = (role: Role): ThreadSide => (role === 'Driver' ? 'driver' : 'staff');
export const otherSide = (side: ThreadSide): ThreadSide => (side === 'driver' ? 'staff' : 'driver');

/** The kind of thread that staff of this role answer. */
export const deskOf = (role: Role): ThreadKind => (role === 'HR' ? 'HR' : 'Dispatch');

/** HR may look into a Dispatch thread, but that must not make dispatch miss what is new in it. */
export const isOnlooker = (role: Role, kind: ThreadKind) =>
  role !== 'Driver' && kind !== deskOf(role);

export const messageSchema = object({
  id: anId,
  threadId: anId,
  /** Its place in the thread: 1, 2, 3, with no gaps. */
  seq: aNumber,
  clientId: anId,
  senderId: anId,
  senderName: aString,
  body: aString,
  attachmentKey: anId.nullable(),
  announcementId: anId.nullable(),
  sentAt: anInstant,
});
export type Message = InferType<typeof messageSchema>;

export const threadSchema = object({
  id: anId,
  driverId: anId,
  kind: oneOf(THREAD_KINDS),
  driverName: aString,
  driverPhone: aString.nullable(),
  driverActive: aFlag,
  /** The driver's route today. */
  routeCode: aString.nullable(),
  /** False for an HR thread while the fleet has no HR person. */
  staffed: aFlag,
  lastSeq: aNumber,
  driverReadSeq: aNumber,
  staffReadSeq: aNumber,
  unreadCount: aNumber,
  /** The driver has written, and no one has answered. */
  awaitingReply: aFlag,
  /** Part of the latest message or, in a search, of the latest that matches. */
  preview: object({
    seq: aNumber,
    senderId: anId,
    senderName: aString,
    body: aString,
    hasPhoto: aFlag,
    sentAt: anInstant,
  }).nullable(),
});
export type Thread = InferType<typeof threadSchema>;
