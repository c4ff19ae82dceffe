import {ALERT_TTL_MS, SECOND_MS, routes, type Me, type PushMessage} from '@vanside/contract';
import {holdThreadOnScreen} from '@/entities/message';
import {buildPushMessage} from '../../../../test/notifications';
import {renderHookInSession} from '../../../../test/render-hook-in-session';
import {answerMe, heldBack, sessionOf, startAuth} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';
import {advanceTime} from '../../../../test/user-actions';
import {displayMissedAlerts} from './displayAlerts';
import {useAlertDelivery} from './useAlertDelivery';

jest.useFakeTimers();

const message = buildPushMessage();

function createPhone(me: Partial<Me> = {}) {
  const phone = createTestPhone();
  answerMe(phone, me);
  setUnread(phone, []);
  return phone;
}

function setUnread({server}: TestPhone, recent: PushMessage[]) {
  server.answer(routes.getUnreadNotifications, {count: recent.length, recent});
}

async function startApp(phone: TestPhone) {
  const app = await renderHookInSession(phone, useAlertDelivery);
  await advanceTime(SECOND_MS);
  return app;
}

const deliverByPush = (phone: TestPhone) => phone.receivePush(message);

const deliverBySocket = ({server}: TestPhone) =>
  server.sendFrame({type: 'notification.new', data: message});

function deliverByCatchUp(phone: TestPhone) {
  setUnread(phone, [message]);
  phone.server.sendFrame({type: 'ready', data: {now: new Date().toISOString()}});
}

function deliverByAllPaths(phone: TestPhone) {
  deliverByPush(phone);
  deliverBySocket(phone);
  deliverByCatchUp(phone);
}

test.each([
  ['the PushChannel', deliverByPush],
  ['the socket', deliverBySocket],
  ['the catch-up', deliverByCatchUp],
  ['all three paths', deliverByAllPaths],
])('a message from %s is displayed once', async (_path, deliverMessage) => {
  const phone = createPhone();
  await startApp(phone);

  deliverMessage(phone);
  await advanceTime(SECOND_MS);

  expect(phone.shown).toEqual([message]);
});

test('a background run displays missed messages with nothing mounted', async () => {
  const phone = createPhone();
  setUnread(phone, [message]);

  await displayMissedAlerts(sessionOf(await startAuth(phone)), phone.device);

  expect(phone.shown).toEqual([message]);
});

test('a message is not displayed again after a restart', async () => {
  const phone = createPhone();
  setUnread(phone, [message]);
  const {stopApp} = await startApp(phone);

  await stopApp();
  await startApp(phone);

  expect(phone.shown).toEqual([message]);
});

test('the catch-up retries a message that failed to display', async () => {
  const phone = createPhone();
  jest.spyOn(phone.device.notifier, 'show').mockRejectedValueOnce(new Error('display failed'));
  await startApp(phone);
  deliverByPush(phone);
  await advanceTime(SECOND_MS);

  deliverByCatchUp(phone);
  await advanceTime(SECOND_MS);

  expect(phone.shown).toEqual([message]);
});

test('a notification that is read elsewhere is cleared from the tray', async () => {
  const phone = createPhone();
  await startApp(phone);

  phone.server.sendFrame({type: 'notification.read', data: {ids: [message.id]}});

  expect(phone.device.notifier.clearByIds).toHaveBeenCalledWith([message.id]);
});

describe('nothing is displayed', () => {
  test.each<[string, Partial<Me>]>([
    ['when the toggle is off', {notifyRoute: false}],
    ['when another person is signed in', {id: 'theo'}],
  ])('%s', async (_condition, me) => {
    const phone = createPhone(me);
    await startApp(phone);

    deliverByAllPaths(phone);
    await advanceTime(SECOND_MS);

    expect(phone.shown).toEqual([]);
  });

  test('for a message older than ALERT_TTL_MS', async () => {
    const phone = createPhone();
    await startApp(phone);

    phone.receivePush({...message, createdAt: new Date(Date.now() - ALERT_TTL_MS).toISOString()});
    await advanceTime(SECOND_MS);

    expect(phone.shown).toEqual([]);
  });

  test('for a message that first arrived with its thread on screen', async () => {
    const phone = createPhone();
    await startApp(phone);
    const chatMessage = buildPushMessage({kind: 'message', subject: 'thread', subjectId: 'hr'});

    const releaseThread = holdThreadOnScreen('hr');
    phone.receivePush(chatMessage);
    await advanceTime(SECOND_MS);
    releaseThread();
    phone.receivePush(chatMessage);
    await advanceTime(SECOND_MS);

    expect(phone.shown).toEqual([]);
  });

  test('for a push that arrives after an offline sign-out', async () => {
    const phone = createPhone();
    const {auth} = await startApp(phone);
    phone.server.setOnline(false);
    await auth.signOut();

    deliverByPush(phone);
    await advanceTime(SECOND_MS);

    expect(phone.shown).toEqual([]);
  });

  test('for a catch-up response that arrives after the sign-out', async () => {
    const phone = createPhone();
    const auth = await startAuth(phone);
    const response = heldBack<{count: number; recent: PushMessage[]}>();
    phone.server.answer(routes.getUnreadNotifications, () => response.promise);
    const catchUp = displayMissedAlerts(sessionOf(auth), phone.device);

    await auth.signOut();
    response.release({count: 1, recent: [message]});
    await catchUp;

    expect(phone.shown).toEqual([]);
  });
});
