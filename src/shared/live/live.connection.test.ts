import {SOCKET_SIGNED_OUT, type ClientFrame, type ServerFrame} from '@vanside/contract';
import type {SocketListeners} from '@/shared/device';
import {backoffMs} from '@/shared/lib/backoff';
import {createLive} from './live';

const now = '2027-01-07T17:50:00Z';
const READY: ServerFrame = {type: 'ready', data: {now}};
const PONG: ServerFrame = {type: 'pong', data: {now}};
const PING: ClientFrame = {type: 'ping', data: {}};
const pickPong = (frame: ServerFrame) => (frame.type === 'pong' ? frame.data.now : undefined);

function setUp() {
  const phone = {isOnline: true, token: 'first'};
  const sockets: (SocketListeners & {url: string; token: string; sent: unknown[]})[] = [];
  const checkSignIn = jest.fn(async () => {});
  const live = createLive({
    accessToken: () => phone.token,
    checkSignIn,
    retryDelayMs: failures => failures * 1_000,
    device: {
      serverUrl: 'https://vanside.test',
      connectivity: {isOnline: () => phone.isOnline, subscribe: () => () => {}},
      openSocket(url, token, listeners) {
        const sent: unknown[] = [];
        sockets.push({...listeners, url, token, sent});
        return {
          send: text => void sent.push(JSON.parse(text)),
          close: () => listeners.onClose(1000),
        };
      },
    },
  });
  live.wake();
  const say = (frame: ServerFrame) => sockets.at(-1)?.onMessage(JSON.stringify(frame));
  const drop = (code = 1006) => sockets.at(-1)?.onClose(code);
  return {live, phone, sockets, checkSignIn, say, drop};
}

beforeEach(() => jest.useFakeTimers());

it('hands each listener its own type of frame, and ignores what it cannot read', () => {
  const {live, sockets, say} = setUp();
  const onPong = jest.fn();
  const stop = live.on('pong', onPong);
  sockets[0]?.onMessage('<html>');
  say(READY);
  say(PONG);
  stop();
  say(PONG);
  expect(sockets).toMatchObject([{url: 'wss://vanside.test/socket', token: 'first'}]);
  expect(onPong.mock.calls).toEqual([[{now}]]);
});

it('keeps a socket that answers pings, and replaces one that falls silent', () => {
  const {live, sockets, say} = setUp();
  say(READY);
  jest.advanceTimersByTime(25_000);
  say(PONG);
  jest.advanceTimersByTime(25_000);
  expect(sockets).toMatchObject([{sent: [PING, PING]}]);

  jest.advanceTimersByTime(9_000);
  expect(live.isReady()).toBe(false);
  expect(sockets).toHaveLength(2);
});

it('waits longer after each failure, but not once woken', () => {
  const {live, sockets, drop} = setUp();
  drop();
  jest.advanceTimersByTime(1_000);
  drop();
  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(2);
  live.wake();
  jest.advanceTimersByTime(5_000);
  expect(sockets).toHaveLength(3);
});

it('spreads its waits, up to half a minute', () => {
  const random = jest.spyOn(Math, 'random');
  const waits = (chance: number) => {
    random.mockReturnValue(chance);
    return [1, 2, 3, 2_000].map(backoffMs);
  };
  expect(waits(0)).toEqual([250, 500, 1_000, 7_500]);
  expect(waits(1)).toEqual([1_000, 2_000, 4_000, 30_000]);
  random.mockRestore();
});

it('checks the sign-in after a refused handshake, and tries again with the new token', () => {
  const {phone, sockets, checkSignIn, drop} = setUp();
  checkSignIn.mockImplementation(async () => void (phone.token = 'renewed'));
  drop();
  jest.advanceTimersByTime(1_000);
  expect(sockets.map(socket => socket.token)).toEqual(['first', 'renewed']);
});

it.each([
  [SOCKET_SIGNED_OUT, 1],
  [1006, 0],
])('after a working socket closes with %i, checks the sign-in %i times', (code, checks) => {
  const {checkSignIn, say, drop} = setUp();
  say(READY);
  drop(code);
  expect(checkSignIn).toHaveBeenCalledTimes(checks);
});

it('stays down while offline, and for good once closed', () => {
  const {live, phone, sockets, say} = setUp();
  say(READY);
  phone.isOnline = false;
  live.wake();
  expect([live.send(PING), jest.getTimerCount()]).toEqual([false, 0]);

  phone.isOnline = true;
  live.wake();
  live.close();
  live.wake();
  expect([sockets.length, jest.getTimerCount()]).toEqual([2, 0]);
});

describe('a request', () => {
  it('is sent once the socket is ready, and answered by its reply', async () => {
    const {live, sockets, say} = setUp();
    const reply = live.request(PING, pickPong);
    expect(sockets[0]?.sent).toEqual([]);
    say(READY);
    say(READY);
    say(PONG);
    expect(await reply).toBe(now);
    expect(sockets[0]?.sent).toEqual([PING]);
  });

  it('fails as unreachable when no reply comes, or the socket drops', async () => {
    const {live, say, drop} = setUp();
    say(READY);
    const unanswered = live.request(PING, pickPong);
    jest.advanceTimersByTime(15_000);
    await expect(unanswered).rejects.toMatchObject({isUnreachable: true});

    const cutOff = live.request(PING, pickPong);
    drop();
    await expect(cutOff).rejects.toMatchObject({isUnreachable: true});
  });
});
