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
let lastTappedId: string | undefined;
let unheardTap: PushMessage | undefined;

function deliverTap(message: PushMessage) {
  unheardTap = listeners.size === 0 ? message : undefined;
  listeners.forEach(listener => listener(message));
}

// A tap that launches the app arrives both as an event and as the initial notification.
function noteTap(notification: Notification | undefined) {
  const carried = notification?.data?.message;
  if (typeof carried !== 'string' || notification?.id === lastTappedId) return;
  lastTappedId = notification?.id;
  deliverTap(JSON.parse(carried) as PushMessage);
}

export function listenForNotificationTaps() {
  const onEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) noteTap(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

/** On Android, notifee reads a notification's text as HTML. */
const asText = (text: string) =>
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
    const body = asText(message.body);
    await notifee.displayNotification({
      id: message.id,
      title: asText(message.title),
      body,
      data: {message: JSON.stringify(message)},
      ios: {sound: 'default', threadId: message.kind},
      android: {
        channelId: message.kind,
        smallIcon: 'ic_notification',
        showTimestamp: true,
        // Without this, a tap does nothing.
        pressAction: {id: 'default'},
        ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
      },
    });
  },

  clearAll: () => notifee.cancelAllNotifications(),

  onOpen(listener) {
    listeners.add(listener);
    if (unheardTap) deliverTap(unheardTap);
    void notifee.getInitialNotification().then(initial => noteTap(initial?.notification));
    return () => listeners.delete(listener);
  },
};
