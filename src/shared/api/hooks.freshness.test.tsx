import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {ROLES, aNumber, pageOf, pageQuery, route, type Topic} from '@vanside/contract';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {SessionContext} from '@/shared/auth';
import {ShownContext} from '@/shared/navigation/shown';
import {refusal} from '../../../test/scripted-server';
import {answerMe, heldBack, sessionOf, startAuth} from '../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../test/test-phone';
import {advanceTime} from '../../../test/user-actions';
import {ApiError, readOptions, showErrorOnForm, updateCached, usePages, useRead, useWrite} from '.';

const common = {summary: '', access: ROLES, topics: ['bag-orders']} as const;
const getStock = route({
  ...common,
  method: 'GET',
  path: '/stock',
  response: object({bags: aNumber}),
});
const restock = route({...common, method: 'POST', path: '/stock'});
const listBins = route({
  ...common,
  method: 'GET',
  path: '/bins',
  query: pageQuery,
  response: pageOf(aNumber),
});

const useBags = () => useRead(getStock).data?.bags;

let phone: TestPhone;
const fetches = () => phone.server.requestsTo(getStock).length;
const announce = (topic: Topic) =>
  phone.server.sendFrame({type: 'changed', data: {topics: [topic]}});

async function mount<Result>(useHook: () => Result) {
  const auth = await startAuth(phone);
  const session = sessionOf(auth);
  let isShown = true;
  const wrapper = ({children}: {children: ReactNode}) => (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <ShownContext value={isShown}>{children}</ShownContext>
      </QueryClientProvider>
    </SessionContext>
  );
  const {result, rerender, unmount} = renderHook(useHook, {wrapper});
  const firstDrawn = result.current;
  await advanceTime(100);

  return {
    session,
    result,
    firstDrawn,
    setShown(next: boolean) {
      isShown = next;
      rerender({});
    },
    async quit() {
      unmount();
      await auth.suspend();
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(getStock, {bags: 1});
});

describe('a read', () => {
  it('is fetched once for a burst of changes to its topic, and not for other topics', async () => {
    const {result} = await mount(useBags);
    const before = fetches();
    phone.server.answer(getStock, {bags: 2});
    announce('scores');
    await advanceTime(100);
    expect(result.current).toBe(1);

    for (let change = 0; change < 20; change++) announce('bag-orders');
    await advanceTime(100);
    expect([result.current, fetches() - before]).toEqual([2, 1]);
  });

  it('does not lose a change made while it is being fetched', async () => {
    const stale = heldBack<{bags: number}>();
    phone.server.answer(getStock, () => stale.promise);
    const {result} = await mount(useBags);
    phone.server.answer(getStock, {bags: 2});
    announce('bag-orders');
    await advanceTime(100);
    stale.release({bags: 1});
    await advanceTime(100);
    expect(result.current).toBe(2);
  });

  it('drops its cached response once the record is deleted', async () => {
    const {result} = await mount(useBags);
    const error = {code: 'not_found', message: 'Not found.'};
    phone.server.answer(getStock, refusal(404, error.message, {error}));
    announce('bag-orders');
    await advanceTime(100);
    expect(result.current).toBeUndefined();
  });

  it("keeps its cached response after a 404 that is not the server's", async () => {
    const {result} = await mount(useBags);
    phone.server.answer(getStock, refusal(404, 'No upstream.'));
    announce('bag-orders');
    await advanceTime(100);
    expect(result.current).toBe(1);
  });

  it('catches up after a gap in the socket', async () => {
    const {result} = await mount(useBags);
    phone.server.dropSockets();
    phone.server.answer(getStock, {bags: 2});
    await advanceTime(1_100);
    expect(result.current).toBe(2);
  });

  it('waits while its screen is hidden, even if its cached answer is edited meanwhile', async () => {
    const {result, setShown, session} = await mount(useBags);
    const before = fetches();
    setShown(false);
    phone.server.answer(getStock, {bags: 2});
    announce('bag-orders');
    await advanceTime(100);
    updateCached(session.queryClient, readOptions(session.api, getStock), () => ({bags: 9}));
    expect(fetches()).toBe(before);

    setShown(true);
    await advanceTime(100);
    expect(result.current).toBe(2);
  });

  it('keeps an edit that an older fetch would overwrite', async () => {
    const {result, session} = await mount(useBags);
    const stale = heldBack<{bags: number}>();
    phone.server.answer(getStock, () => stale.promise);
    announce('bag-orders');
    await advanceTime(100);
    updateCached(session.queryClient, readOptions(session.api, getStock), () => ({bags: 9}));
    stale.release({bags: 1});
    await advanceTime(100);
    expect(result.current).toBe(9);
  });
});

describe('a warm start', () => {
  /** Restarts with a socket that has not subscribed yet, and gives the test its listeners. */
  async function restart() {
    await (await mount(useBags)).quit();
    phone.server.answer(getStock, {bags: 2});
    const openSocket = jest
      .spyOn(phone.device, 'openSocket')
      .mockReturnValue({send() {}, close() {}});
    return {before: fetches(), ...(await mount(useBags)), socket: openSocket.mock.calls[0]?.[2]};
  }

  it('draws from the phone at once, and is fresh after one request', async () => {
    const {firstDrawn, result, socket, before} = await restart();
    expect(firstDrawn).toBe(1);
    socket?.onMessage(JSON.stringify({type: 'ready', data: {now: new Date().toISOString()}}));
    await advanceTime(5_000);
    expect([result.current, fetches() - before]).toEqual([2, 1]);
  });

  it('does not wait long for a socket that hangs', async () => {
    const {result} = await restart();
    await advanceTime(2_000);
    expect(result.current).toBe(2);
  });
});

it('pages through a list by its cursor', async () => {
  phone.server.answer(listBins, ({query}) =>
    query.cursor === 'after-2'
      ? {items: [3], nextCursor: null}
      : {items: [1, 2], nextCursor: 'after-2'},
  );
  const {result} = await mount(() => usePages(listBins));
  await act(() => result.current.fetchNextPage());
  await advanceTime(100);
  expect(result.current).toMatchObject({items: [1, 2, 3], hasNextPage: false});
});

describe('a write', () => {
  const useRestock = () => ({bags: useBags(), ...useWrite(restock, {action: 'Restocking'})});

  it('refreshes the reads that share its topic', async () => {
    const {result} = await mount(useRestock);
    phone.server.answer(restock, () => phone.server.answer(getStock, {bags: 50}));
    act(() => result.current.mutate({}));
    await advanceTime(100);
    expect(result.current.bags).toBe(50);
  });

  it('fails at once offline, and is not sent later', async () => {
    const {result} = await mount(useRestock);
    phone.server.setOnline(false);
    act(() => result.current.mutate({}));
    await advanceTime(1);
    expect(result.current.error?.message).toMatch(/^Restocking needs a connection\./);

    phone.server.setOnline(true);
    await advanceTime(5_000);
    expect(phone.server.requestsTo(restock)).toEqual([]);
  });

  it("shows a refusal beside the form's fields, or else for the whole form", async () => {
    const {result} = await mount(() => {
      const form = useForm({defaultValues: {items: [{note: ''}]}});
      return {form, errors: form.formState.errors};
    });
    const refuse = (fields: Record<string, string>) => {
      const error = new ApiError(400, {error: {code: 'invalid', message: 'Not valid.', fields}});
      act(() => showErrorOnForm(result.current.form, error));
    };

    refuse({'items[0].note': 'Add a note.'});
    expect(result.current.errors.items?.[0]?.note?.message).toBe('Add a note.');
    expect(result.current.errors.root).toBeUndefined();
    refuse({clientId: 'Not a UUID.'});
    expect(result.current.errors.root?.message).toBe('Not valid.');
  });
});
