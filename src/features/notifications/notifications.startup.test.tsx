import {act, screen} from '@testing-library/react-native';
import {SECOND_MS, routes} from '@vanside/contract';
import {buildPushMessage} from '../../../test/notifications';
import {renderApp} from '../../../test/render-app';
import {refusal} from '../../../test/scripted-server';
import {answerMe, testMe} from '../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../test/test-phone';
import {advanceTime} from '../../../test/user-actions';

jest.useFakeTimers();

const bagOrderMessage = buildPushMessage({kind: 'bag-order', subject: 'bag-order'});

function createPhone() {
  const phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.updateMe, testMe());
  return phone;
}

async function startApp(phone: TestPhone) {
  await renderApp(phone);
  await advanceTime(0.5 * SECOND_MS);
}

describe('the PushChannel', () => {
  test('has its token sent until the server accepts it', async () => {
    const phone = createPhone();
    phone.server.answer(routes.updateMe, refusal(503, 'Unavailable.'));
    await startApp(phone);

    phone.server.answer(routes.updateMe, testMe());
    await advanceTime(10 * SECOND_MS);

    const bodies = phone.server.requestsTo(routes.updateMe).map(({body}) => body);
    expect(bodies).toEqual([{pushToken: 'push-token'}, {pushToken: 'push-token'}]);
  });

  test("receives the person's toggles", async () => {
    const phone = createPhone();
    answerMe(phone, {notifySafety: false});

    await startApp(phone);

    expect(phone.device.push?.setEnabled).toHaveBeenCalledWith('safety', false);
    expect(phone.device.push?.setEnabled).toHaveBeenCalledWith('route', true);
  });

  test('is optional', async () => {
    const phone = createPhone();
    delete phone.device.push;
    await startApp(phone);

    phone.server.sendFrame({type: 'notification.new', data: bagOrderMessage});
    await advanceTime(SECOND_MS);

    expect(phone.shown).toEqual([bagOrderMessage]);
  });
});

describe('a tap', () => {
  test('that is reported during the first render opens its screen', async () => {
    const phone = createPhone();
    phone.device.notifier.onOpen = listener => {
      listener(bagOrderMessage);
      return () => {};
    };

    await startApp(phone);

    expect(screen.getByRole('heading', {name: 'Bag order'})).toBeOnTheScreen();
  });

  test("on another person's notification opens nothing", async () => {
    const phone = createPhone();
    await startApp(phone);

    await act(async () => phone.tapNotification({...bagOrderMessage, personId: 'theo'}));

    expect(screen.queryByRole('heading', {name: 'Bag order'})).toBeNull();
  });
});
