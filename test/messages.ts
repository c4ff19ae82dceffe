import {routes, type Message, type Thread, type ThreadKind} from '@vanside/contract';
import {answerMe} from './sessions';
import {createTestPhone} from './test-phone';

export const buildRange = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** A dispatcher's message in the test driver's Dispatch thread. */
export const buildMessage = (seq: number, overrides: Partial<Message> = {}): Message => ({
  id: `message-${seq}`,
  threadId: 'Dispatch',
  seq,
  clientId: `client-${seq}`,
  senderId: 'luis',
  senderName: 'Luis Ortega',
  body: `Message ${seq}`,
  attachmentKey: null,
  announcementId: null,
  sentAt: '2027-01-07T17:00:00.000Z',
  ...overrides,
});

/** An empty thread of the test driver. Its id equals `kind`. */
export const buildThread = (kind: ThreadKind, overrides: Partial<Thread> = {}): Thread => ({
  id: kind,
  kind,
  driverId: 'maya',
  driverName: 'Maya Torres',
  driverPhone: '+12065550142',
  driverActive: true,
  routeCode: null,
  staffed: true,
  lastSeq: 0,
  driverReadSeq: 0,
  staffReadSeq: 0,
  unreadCount: 0,
  awaitingReply: false,
  preview: null,
  ...overrides,
});

export function selectPage(
  messages: Message[],
  {after, limit = 50}: {after?: number; limit?: number},
) {
  const orderedMessages = after === undefined ? [...messages].reverse() : messages.slice(after);
  return {
    items: orderedMessages.slice(0, limit),
    nextCursor: orderedMessages.length > limit ? 'next' : null,
  };
}

/** A driver's phone whose server reads the Dispatch thread from the mutable array `messages`. */
export function createChatPhone(messages: Message[] = [], hrThread = buildThread('HR')) {
  const getDispatchThread = () =>
    buildThread('Dispatch', {lastSeq: messages.length, unreadCount: messages.length});
  const phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.markThreadRead, () => undefined);
  phone.server.answer(routes.listThreads, ({query}) => ({
    items: [getDispatchThread(), hrThread].filter(({kind}) => kind === (query.kind ?? kind)),
    nextCursor: null,
  }));
  phone.server.answer(routes.getThread, ({path}) =>
    path.includes('Dispatch') ? getDispatchThread() : hrThread,
  );
  phone.server.answer(routes.listMessages, ({path, query}) =>
    selectPage(path.includes('Dispatch') ? messages : [], query),
  );
  return phone;
}
