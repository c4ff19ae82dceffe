import type {PushMessage} from './push';

export * from './push';
export * from './routes';

export interface NotificationServerFrames {
  'notification.new': PushMessage;
  'notification.read': {ids: string[]};
}
