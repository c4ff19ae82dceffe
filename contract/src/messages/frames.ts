import {object, type InferType} from 'yup';
import {clientIdField, idField, limits, textField, type ErrorDetail} from '../core';
import type {Message} from './threads';

export const messageText = textField('A message', limits.messageChars);

export const newMessageSchema = object({
  threadId: idField('The thread').required('Say which thread the message is for.'),
  clientId: clientIdField,
  body: messageText.nullable(),
  attachmentKey: idField('The photo').nullable(),
}).test('content', 'Write a message or add a photo.', sent => !!(sent.body || sent.attachmentKey));
export type NewMessage = InferType<typeof newMessageSchema>;

export interface MessageClientFrames {
  'message.send': NewMessage;
}

export interface MessageServerFrames {
  'message.new': Message;
  'message.ack': {clientId: string; id: string};
  /** `status` is what HTTP would have answered, and so tells whether to try again. */
  'message.rejected': {clientId: string | null; error: ErrorDetail; status: number};
}
