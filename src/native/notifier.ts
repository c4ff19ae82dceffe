import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {PushMessage} from '@vanside/contract';
import {Platform} from 'react-native';
import type {Notifier} from '@/shared/device';

const listeners = new Set<(message: PushMessage) => void>();
const tappedIds = new Set<string>();
/** A tap that arrived before any listener subscribed. */
let pendingTap: PushMessage | undefined;

function deliverTap(message: PushMessage) {
  pendingTap = listeners.size === 0 ? message : undefined;
  listeners.forEach(listener => listener(message));
}

function handleTap(notification: Notification | undefined) {
  const payload = notification?.data?.message;
  if (typeof payload !== 'string') return;
  const message = JSON.parse(payload) as PushMessage;
  // A tap that launches the app arrives both as an event and as the initial notification.
  if (tappedIds.has(message.id)) return;
  tappedIds.add(message.id);
  deliverTap(message);
}

export function listenForNotificationTaps() {
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) handleTap(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

/** On Android, notifee parses `title` and `body` as HTML. */
const escapeText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

export const notifier: Notifier = {
  prepare: channelNames =>
    notifee.createChannels(
      Object.entries(channelNames).map(([id, name]) => ({
        id,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),

  async show(message) {
    const body = escapeText(message.body);
    await notifee.displayNotification({
      id: message.id,
      title: escapeText(message.title),
      body,
      data: {message: JSON.stringify(message)},
      ios: {sound: 'default', threadId: message.kind},
      android: {
        channelId: message.kind,
        smallIcon: 'ic_notification',
        // A catch-up can display it long after it was created.
        timestamp: Date.parse(message.createdAt),
        showTimestamp: true,
        onlyAlertOnce: true,
        // Without `pressAction`, a tap does nothing.
        pressAction: {id: 'default'},
        ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
      },
    });
  },

  clearByIds: ids => notifee.cancelDisplayedNotifications(ids),

  clearAll: () => notifee.cancelAllNotifications(),

  onOpen(listener) {
    listeners.add(listener);
    if (pendingTap) deliverTap(pendingTap);
    void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
    return () => listeners.delete(listener);
  },
};
