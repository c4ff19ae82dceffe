import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {limits, routes} from '@vanside/contract';
import {buildMessage, buildThread, createChatPhone} from '../../../../test/messages';
import {renderApp} from '../../../../test/render-app';
import type {TestPhone} from '../../../../test/test-phone';

jest.useFakeTimers();

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(400));

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushTimers();
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await flushTimers();
}

async function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await flushTimers();
}

async function openMessagesTab(phone: TestPhone) {
  await renderApp(phone);
  await flushTimers();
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
  await typeMessage('The gate is');
  await pressLabel('Back');

  await pressLabel(/^HR,/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pressLabel('Back');
  await pressLabel('Dispatch, Draft: The gate is');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The gate is');
});

it('sends a double-tapped quick reply once', async () => {
  await openThread(createChatPhone());
  const chip = screen.getByText('Need a rescue');

  fireEvent.press(chip);
  fireEvent.press(chip);
  await flushTimers();

  const conversation = within(screen.getByLabelText('Conversation'));
  expect(conversation.getAllByText('Need a rescue')).toHaveLength(1);
});

it('sends a library photo with its caption', async () => {
  const phone = createChatPhone();
  phone.server.answer(routes.uploadMedia, {key: 'photo-key'});
  await openThread(phone);

  await typeMessage('Cracked mirror');
  await pressLabel('Add a photo');
  await pressLabel('Choose a photo');
  await pressLabel('Send');

  expect(listSentMessages(phone)).toMatchObject([
    {body: 'Cracked mirror', attachmentKey: 'photo-key'},
  ]);
});

it('blocks a message over the length limit', async () => {
  await openThread(createChatPhone());

  await typeMessage('x'.repeat(limits.messageChars + 1));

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
  await flushTimers();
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
