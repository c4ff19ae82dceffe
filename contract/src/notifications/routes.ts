import {object, type InferType} from 'yup';
import {
  ROLES,
  aNumber,
  anInstant,
  flagParam,
  idParams,
  listOf,
  pageOf,
  pageQuery,
  route,
} from '../core';
import {pushMessageSchema} from './push';

const notificationSchema = pushMessageSchema.shape({readAt: anInstant.nullable()});
export type NotificationRecord = InferType<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications",
    access: ROLES,
    query: pageQuery.shape({unreadOnly: flagParam('The unread filter')}),
    response: pageOf(notificationSchema),
    topics: ['notifications'],
  }),
  getUnreadNotifications: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'The unread count, and the recent unread notifications that a phone may have missed',
    access: ROLES,
    response: object({count: aNumber, recent: listOf(pushMessageSchema)}),
    topics: ['notifications'],
  }),
  markNotificationRead: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Marks one notification as read',
    access: ROLES,
    params: idParams,
    topics: ['notifications'],
  }),
  markAllNotificationsRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: "Marks all of the caller's notifications as read",
    access: ROLES,
    topics: ['notifications'],
  }),
};
