import {object} from 'yup';
import {
  ROLES,
  STAFF,
  aNumber,
  choiceField,
  driverPageQuery,
  idParams,
  listOf,
  pageOf,
  pageQuery,
  route,
  textField,
  wholeField,
  wholeParam,
} from '../core';
import {
  announcementSchema,
  audienceSchema,
  newAnnouncementSchema,
  recipientSchema,
} from './announcements';
import {INBOX_FILTERS, THREAD_KINDS, messageSchema, threadSchema} from './threads';

const LARGEST_SEQ = 2 ** 31 - 1;

const upToMessage = object({
  seq: wholeField('The seq', 1, LARGEST_SEQ).required('Say up to which message.'),
});

export const messageRoutes = {
  listThreads: route({
    method: 'GET',
    path: '/threads',
    summary: 'The threads that the caller may read, by latest activity',
    access: ROLES,
    query: driverPageQuery.shape({
      kind: choiceField('The kind', THREAD_KINDS),
      filter: choiceField('The filter', INBOX_FILTERS),
      search: textField('The search', 100),
    }),
    response: pageOf(threadSchema),
    topics: ['threads', 'people', 'assignments'],
  }),
  getThread: route({
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread',
    access: ROLES,
    params: idParams,
    response: threadSchema,
    topics: ['threads', 'people', 'assignments'],
  }),
  listMessages: route({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A thread's messages: newest first, or with `after`, oldest first from there",
    access: ROLES,
    params: idParams,
    query: pageQuery.shape({
      after: wholeParam('After', 0, LARGEST_SEQ),
      before: wholeParam('Before', 1, LARGEST_SEQ),
    }),
    response: pageOf(messageSchema),
  }),
  markThreadRead: route({
    method: 'POST',
    path: '/threads/:id/read',
    summary: "Records that the caller's side has read a thread up to a message",
    access: ROLES,
    params: idParams,
    body: upToMessage,
    topics: ['threads'],
  }),
  waiveReply: route({
    method: 'POST',
    path: '/threads/:id/no-reply-needed',
    summary: 'Takes a thread off those awaiting a reply, unless it has gone on past a message',
    access: STAFF,
    params: idParams,
    body: upToMessage,
    topics: ['threads'],
  }),
  getInboxCounts: route({
    method: 'GET',
    path: '/inbox/counts',
    summary: "How many threads at the caller's desk are unread, and how many await a reply",
    access: STAFF,
    response: object({unread: aNumber, awaitingReply: aNumber}),
    topics: ['threads', 'people'],
  }),
  listAudiences: route({
    method: 'GET',
    path: '/announcement-audiences',
    summary: 'Whom an announcement can go to today',
    access: STAFF,
    response: object({items: listOf(audienceSchema.shape({driverCount: aNumber}))}),
    topics: ['people', 'assignments'],
  }),
  createAnnouncement: route({
    method: 'POST',
    path: '/announcements',
    summary: "Puts one message into each chosen driver's own thread",
    access: STAFF,
    body: newAnnouncementSchema,
    status: 201,
    response: announcementSchema,
    topics: ['threads'],
  }),
  listAnnouncements: route({
    method: 'GET',
    path: '/announcements',
    summary: 'Past announcements, with how many have read each',
    access: STAFF,
    query: pageQuery,
    response: pageOf(announcementSchema),
    topics: ['threads'],
  }),
  getAnnouncement: route({
    method: 'GET',
    path: '/announcements/:id',
    summary: 'One announcement',
    access: STAFF,
    params: idParams,
    response: announcementSchema,
    topics: ['threads'],
  }),
  listRecipients: route({
    method: 'GET',
    path: '/announcements/:id/recipients',
    summary: "An announcement's drivers, those who haven't read it first",
    access: STAFF,
    params: idParams,
    query: pageQuery,
    response: pageOf(recipientSchema),
    topics: ['threads', 'people'],
  }),
};
