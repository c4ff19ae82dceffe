import '../../test/native-libraries';
import notifee, {EventType, type Notification} from '@notifee/react-native';
import type {PushMessage} from '@vanside/contract';
import {Platform} from 'react-native';
import {listenForNotificationTaps, notifier} from './notifier';

const system = jest.mocked(notifee);
listenForNotificationTaps();
const inForeground = system.onForegroundEvent.mock.lastCall?.[0];
const inBackground = system.onBackgroundEvent.mock.lastCall?.[0];

const message = (id: string, body = 'CX142 at 9:50 AM'): PushMessage => ({
  id,
  body,
  personId: 'maya',
  kind: 'route',
  title: 'New route',
  subject: 'assignment',
  subjectId: null,
  createdAt: '2027-01-07T15:10:00.000Z',
});

async function show(shown: PushMessage): Promise<Notification> {
  await notifier.show(shown);
  return system.displayNotification.mock.lastCall?.[0] ?? {};
}

test('shows a message on its kind’s channel, with its text as text', async () => {
  expect(await show(message('1', 'Van <b>4 & 5'))).toMatchObject({
    id: '1',
    body: Platform.OS === 'android' ? 'Van &lt;b>4 &amp; 5' : 'Van <b>4 & 5',
    android: {channelId: 'route', pressAction: {id: 'default'}},
  });
});

test('sets the Android timestamp to createdAt', async () => {
  const {android} = await show(message('5'));
  expect(android?.timestamp).toBe(Date.UTC(2027, 0, 7, 15, 10));
});

test('reports a tap, and not a dismissal', async () => {
  const opened = jest.fn();
  const stop = notifier.onOpen(opened);
  inForeground?.({type: EventType.DISMISSED, detail: {notification: await show(message('2'))}});
  inForeground?.({type: EventType.PRESS, detail: {notification: await show(message('3'))}});
  stop();
  expect(opened.mock.calls).toEqual([[message('3')]]);
});

test('reports the tap that launched the app once, though it arrives twice and early', async () => {
  const notification = await show(message('4'));
  const initial = Promise.resolve({notification, pressAction: {id: 'default'}});
  system.getInitialNotification.mockReturnValue(initial);
  await inBackground?.({type: EventType.PRESS, detail: {notification}});

  const opened = jest.fn();
  const stop = notifier.onOpen(opened);
  await initial;
  stop();
  expect(opened.mock.calls).toEqual([[message('4')]]);
});
