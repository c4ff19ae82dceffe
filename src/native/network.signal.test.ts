import '../../test/native-libraries';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {watchConnectivity} from './connectivity';
import {openSocket} from './socket';

test('is offline only when the phone is sure, and reports each change once', () => {
  const connectivity = watchConnectivity();
  const heard = jest.fn();
  connectivity.subscribe(heard);

  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  for (const isConnected of [null, true, false, false, null])
    report?.({isConnected} as NetInfoState);

  expect(heard.mock.calls.flat()).toEqual([false, true]);
  expect(connectivity.isOnline()).toBe(true);
});

test('sends the token in the handshake’s header, and nothing before the socket opens', () => {
  const raw = {readyState: 0, send: jest.fn()};
  const WebSocket = Object.assign(
    jest.fn(() => raw),
    {OPEN: 1},
  );
  Object.assign(globalThis, {WebSocket});

  const listeners = {onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn()};
  const socket = openSocket('wss://vanside.test/socket', 'token', listeners);
  socket.send('early');
  raw.readyState = WebSocket.OPEN;
  socket.send('in time');

  expect(WebSocket).toHaveBeenCalledWith('wss://vanside.test/socket', null, {
    headers: {Authorization: 'Bearer token'},
  });
  expect(raw.send.mock.calls).toEqual([['in time']]);
});
