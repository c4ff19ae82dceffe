import {act} from '@testing-library/react-native';
import {
  SECOND_MS,
  routes,
  type NotificationRecord,
  type NotificationSubject,
} from '@vanside/contract';
import {renderHookInSession} from '../../../../test/render-hook-in-session';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone} from '../../../../test/test-phone';
import {useMarkSubjectRead} from './useMarkSubjectRead';

jest.useFakeTimers();

const buildNotification = (
  id: string,
  subject: NotificationSubject,
  subjectId: string,
): NotificationRecord => ({
  id,
  subject,
  subjectId,
  personId: 'maya',
  kind: 'hr',
  title: 'Title',
  body: 'Body',
  createdAt: '2027-01-08T16:00:00Z',
  readAt: null,
});

const UNREAD_NOTIFICATIONS = [
  buildNotification('1', 'request', 'time-off'),
  buildNotification('2', 'request', 'concern'),
  buildNotification('3', 'score', '2026-12-27'),
];

/** Mounts the hook and returns the paths of the mark-as-read requests that it sent. */
async function getMarkedPaths(subject: NotificationSubject, subjectId?: string) {
  const phone = createTestPhone();
  const {server} = phone;
  answerMe(phone);
  server.answer(routes.getUnreadNotifications, {count: UNREAD_NOTIFICATIONS.length, recent: []});
  server.answer(routes.listNotifications, {items: UNREAD_NOTIFICATIONS, nextCursor: null});
  server.answer(routes.markNotificationRead, () => undefined);

  await renderHookInSession(phone, () => useMarkSubjectRead(subject, subjectId));
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  return server.requestsTo(routes.markNotificationRead).map(({path}) => path);
}

test('marks every notification about the subject', async () => {
  expect(await getMarkedPaths('request')).toEqual([
    '/notifications/1/read',
    '/notifications/2/read',
  ]);
});

test('with a subjectId, marks only the notifications about that record', async () => {
  expect(await getMarkedPaths('request', 'concern')).toEqual(['/notifications/2/read']);
});
