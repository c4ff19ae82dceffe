import type {PushMessage} from './push';

export * from './push';

export interface NotificationServerFrames {
  'notification.new': PushMessage;
}

export const notificationRoutes = {};
