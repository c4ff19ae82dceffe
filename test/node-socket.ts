import {WebSocket} from 'ws';
import type {SocketOpener} from '@/shared/device';

/** Lets the app's socket code run in Node. */
export const openNodeSocket: SocketOpener = (url, accessToken, listeners) => {
  const socket = new WebSocket(url, {headers: {Authorization: `Bearer ${accessToken}`}});
  // Every error is followed by `close`.
  socket.on('error', () => {});
  socket.on('open', listeners.onOpen);
  socket.on('close', listeners.onClose);
  socket.on('message', frame => {
    if (socket.readyState === WebSocket.OPEN) listeners.onMessage(String(frame));
  });
  return {send: text => socket.send(text), close: () => socket.terminate()};
};
