import {fireEvent, screen} from '@testing-library/react-native';
import {routes, type Role} from '@vanside/contract';
import {buildMessage, buildThread, createChatPhone} from '../../../../test/messages';
import {renderApp} from '../../../../test/render-app';
import {answerMe} from '../../../../test/sessions';
import {advanceTime, pressText} from '../../../../test/user-actions';

jest.useFakeTimers();

async function openInbox(role: Role) {
  const phone = createChatPhone([buildMessage(1, {senderId: 'maya'})]);
  const thread = buildThread('Dispatch', {lastSeq: 1, unreadCount: 1});
  answerMe(phone, {id: 'luis', role});
  phone.server.answer(routes.listThreads, {items: [thread], nextCursor: null});
  phone.server.answer(routes.getThread, thread);
  await renderApp(phone);
  await advanceTime(500);
  await pressText('Inbox');
  return phone;
}

it.each([
  ['Unread', 'unread'],
  ['Awaiting reply', 'awaitingReply'],
])('requests the filtered list for the %s chip', async (chipLabel, expectedFilter) => {
  const {server} = await openInbox('Dispatcher');

  await pressText(chipLabel);

  expect(server.requestsTo(routes.listThreads).at(-1)?.query.filter).toBe(expectedFilter);
});

it("calls a driver from the thread's row", async () => {
  const {device} = await openInbox('Dispatcher');

  fireEvent.press(screen.getByLabelText('Call Maya Torres'));

  expect(device.openLink).toHaveBeenCalledWith('tel:+12065550142');
});

it.each([
  ['Dispatcher', 1],
  ['HR', 0],
] as const)('%s opening a Dispatch thread sends %i read receipts', async (role, expectedCount) => {
  const {server} = await openInbox(role);

  await pressText('Maya Torres');
  await advanceTime(500);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(server.requestsTo(routes.markThreadRead)).toHaveLength(expectedCount);
});
