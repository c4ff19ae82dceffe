import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {limits, routes} from '@vanside/contract';
import {buildMessage, buildThread, createChatPhone} from '../../../../test/messages';
import {buildPushMessage} from '../../../../test/notifications';
import {renderApp} from '../../../../test/render-app';
import type {TestPhone} from '../../../../test/test-phone';
import {advanceTime, fillField, pressLabel, pressText} from '../../../../test/user-actions';

jest.useFakeTimers();

async function openMessagesTab(phone: TestPhone) {
  await renderApp(phone);
  await advanceTime(500);
  await pressText('Messages');
}

async function openThread(phone: TestPhone, rowLabel = /^Dispatch,/) {
  await openMessagesTab(phone);
  await pressLabel(rowLabel);
}

const listSentMessages = ({server}: TestPhone) =>
  server.framesReceived.flatMap(frame => (frame.type === 'message.send' ? [frame.data] : []));

it('marks the thread read when it opens', async () => {
  const phone = createChatPhone([buildMessage(1), buildMessage(2)]);
  await openMessagesTab(phone);
  expect(phone.server.requestsTo(routes.markThreadRead)).toEqual([]);

  await pressLabel(/^Dispatch, 2 unread/);

  expect(phone.server.requestsTo(routes.markThreadRead)).toMatchObject([{body: {seq: 2}}]);
});

it('keeps a draft in its own thread', async () => {
  await openThread(createChatPhone());
  await fillField('Message', 'The gate is');
  await pressLabel('Back');

  await pressLabel(/^HR,/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pressLabel('Back');
  await pressLabel('Dispatch, Draft: The gate is');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The gate is');
});

it("reuses the open thread's screen when its notification is tapped", async () => {
  const phone = createChatPhone([buildMessage(1)]);
  await openThread(phone);
  const notification = buildPushMessage({subject: 'thread', subjectId: 'Dispatch'});

  await act(async () => phone.tapNotification(notification));
  await pressLabel('Back');

  expect(screen.queryByLabelText('Conversation')).toBeNull();
});

it('sends a double-tapped quick reply once', async () => {
  await openThread(createChatPhone());
  const chip = screen.getByText('Need a rescue');

  fireEvent.press(chip);
  fireEvent.press(chip);
  await advanceTime(500);

  const conversation = within(screen.getByLabelText('Conversation'));
  expect(conversation.getAllByText('Need a rescue')).toHaveLength(1);
});

it('sends a library photo with its caption', async () => {
  const phone = createChatPhone();
  phone.server.answer(routes.uploadMedia, {key: 'photo-key'});
  await openThread(phone);

  await fillField('Message', 'Cracked mirror');
  await pressLabel('Add a photo');
  await pressLabel('Choose a photo');
  await pressLabel('Send');

  expect(listSentMessages(phone)).toMatchObject([
    {body: 'Cracked mirror', attachmentKey: 'photo-key'},
  ]);
});

it('blocks a message over the length limit', async () => {
  await openThread(createChatPhone());

  await fillField('Message', 'x'.repeat(limits.messageChars + 1));

  expect(screen.getByText('A message can be at most 4,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('resends a rejected message with the same clientId on Retry', async () => {
  const phone = createChatPhone();
  await openThread(phone);
  await pressText('Got it');
  const clientId = listSentMessages(phone)[0]?.clientId ?? null;
  const error = {code: 'invalid', message: 'That was refused.'};
  phone.server.sendFrame({type: 'message.rejected', data: {clientId, error, status: 400}});
  await advanceTime(500);
  expect(screen.getByText('Not sent. That was refused.')).toBeOnTheScreen();

  await pressText('Retry');

  expect(listSentMessages(phone)).toMatchObject([{clientId}, {clientId}]);
});

it('copies a message on long press', async () => {
  const phone = createChatPhone([buildMessage(1, {body: 'Gate code 4821'})]);
  await openThread(phone);

  fireEvent(screen.getByText('Gate code 4821'), 'longPress');

  expect(phone.device.copyText).toHaveBeenCalledWith('Gate code 4821');
});

it('dials a phone number in a message', async () => {
  const phone = createChatPhone([buildMessage(1, {body: 'Call (206) 555-0188'})]);
  await openThread(phone);

  await pressText('(206) 555-0188');

  expect(phone.device.openLink).toHaveBeenCalledWith('tel:+12065550188');
});

it.each([
  [true, /^Only you and HR can read this/],
  [false, /^Your fleet has no HR person yet/],
])('states who reads the HR thread when staffed is %s', async (staffed, expectedNotice) => {
  await openThread(createChatPhone([], buildThread('HR', {staffed})), /^HR,/);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});
