import {routes} from '@vanside/contract';
import type {Session} from '@/shared/auth';
import {buildMessage, buildRange, createChatPhone, selectPage} from '../../../../test/messages';
import {sessionOf, startAuth} from '../../../../test/sessions';
import type {TestPhone} from '../../../../test/test-phone';
import {getHistoryOptions} from './history';
import {prefetchDriverThreads} from './prefetch';
import {markThreadRead} from './readReceipts';
import {subscribeToThreadEvents} from './threadEvents';

jest.useFakeTimers();

const flushTimers = () => jest.advanceTimersByTimeAsync(500);

const buildMessages = (firstSeq: number, lastSeq: number) =>
  buildRange(firstSeq, lastSeq).map(seq => buildMessage(seq));

const listCachedSeqs = ({api, queryClient}: Session) =>
  queryClient.getQueryData(getHistoryOptions(api, 'Dispatch').queryKey)?.map(({seq}) => seq);

async function startSession(phone: TestPhone) {
  const auth = await startAuth(phone);
  const session = sessionOf(auth);
  subscribeToThreadEvents(session);
  await flushTimers();
  return {auth, session};
}

it.each([1, 2, 3])(
  'caches three missed pages once each when a live message arrives during page %i',
  async livePageNumber => {
    const messages = buildMessages(1, 1);
    const phone = createChatPhone(messages);
    const {session} = await startSession(phone);
    await prefetchDriverThreads(session);
    messages.push(...buildMessages(2, 290));
    let pageNumber = 0;
    phone.server.answer(routes.listMessages, ({query}) => {
      const page = selectPage(messages, query);
      pageNumber++;
      if (pageNumber === livePageNumber) {
        messages.push(buildMessage(291));
        phone.server.sendFrame({type: 'message.new', data: buildMessage(291)});
      }
      return page;
    });

    await session.queryClient.query(getHistoryOptions(session.api, 'Dispatch'));
    await flushTimers();

    expect(listCachedSeqs(session)).toEqual(buildRange(1, 291));
  },
);

it('fetches the missing messages when a live message skips a seq', async () => {
  const messages = buildMessages(1, 1);
  const phone = createChatPhone(messages);
  const {session} = await startSession(phone);
  await prefetchDriverThreads(session);
  messages.push(...buildMessages(2, 3));

  phone.server.sendFrame({type: 'message.new', data: buildMessage(3)});
  await flushTimers();

  expect(listCachedSeqs(session)).toEqual([1, 2, 3]);
});

it('restarts from the latest page after more than 1,000 missed messages', async () => {
  const messages = buildMessages(1, 1);
  const {session} = await startSession(createChatPhone(messages));
  await prefetchDriverThreads(session);
  messages.push(...buildMessages(2, 1_200));

  await prefetchDriverThreads(session);

  expect(listCachedSeqs(session)).toEqual(buildRange(1_151, 1_200));
});

it('restores prefetched history after an offline restart', async () => {
  const phone = createChatPhone(buildMessages(1, 3));
  const firstRun = await startSession(phone);
  await prefetchDriverThreads(firstRun.session);
  await firstRun.auth.suspend();
  phone.server.setOnline(false);

  const {session} = await startSession(phone);

  expect(listCachedSeqs(session)).toEqual([1, 2, 3]);
});

it('sends an offline read receipt after a restart', async () => {
  const phone = createChatPhone(buildMessages(1, 3));
  const {auth, session} = await startSession(phone);
  phone.server.setOnline(false);
  await markThreadRead(session, {threadId: 'Dispatch', seq: 3});
  await auth.suspend();
  phone.server.setOnline(true);

  await startSession(phone);

  expect(phone.server.requestsTo(routes.markThreadRead)).toMatchObject([{body: {seq: 3}}]);
});
