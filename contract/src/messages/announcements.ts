import {object, type InferType} from 'yup';
import {
  aFlag,
  aNumber,
  aString,
  anId,
  anInstant,
  choiceField,
  clientIdField,
  oneOf,
  textField,
} from '../core';
import {messageText} from './frames';
import {THREAD_KINDS} from './threads';

/** Every active driver, those with a route today, or those in one of today's waves. */
const AUDIENCES = ['Everyone', 'Routed', 'Wave'] as const;

export const audienceSchema = object({audience: oneOf(AUDIENCES), wave: aString.nullable()});
export type AnnouncementAudience = InferType<typeof audienceSchema>;

export const newAnnouncementSchema = object({
  clientId: clientIdField,
  body: messageText.required('Write the announcement.'),
  audience: choiceField('The audience', AUDIENCES).required('Choose who gets it.'),
  wave: textField('The wave', 100)
    .nullable()
    .when('audience', {is: 'Wave', then: wave => wave.required('Choose a wave.')}),
});
export type NewAnnouncement = InferType<typeof newAnnouncementSchema>;

export const announcementSchema = audienceSchema.shape({
  id: anId,
  kind: oneOf(THREAD_KINDS),
  senderId: anId,
  senderName: aString,
  body: aString,
  sentAt: anInstant,
  recipientCount: aNumber,
  readCount: aNumber,
});
export type Announcement = InferType<typeof announcementSchema>;

export const recipientSchema = object({
  threadId: anId,
  driverId: anId,
  driverName: aString,
  driverPhone: aString.nullable(),
  hasRead: aFlag,
});
export type AnnouncementRecipient = InferType<typeof recipientSchema>;
