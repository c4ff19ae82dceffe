import {once} from 'node:events';
import {SOCKET_PATH, type ServerFrame, type ServerFrames} from '@vanside/contract';
import {WebSocket} from 'ws';

/** Resolves once the server has subscribed the socket, and rejects if it refuses the handshake. */
export async function openSocket(serverUrl: string, token: string) {
  const raw = new WebSocket(serverUrl + SOCKET_PATH, {headers: {Authorization: `Bearer ${token}`}});
  const unread: ServerFrame[] = [];
  raw.on('message', bytes => unread.push(JSON.parse(String(bytes))));
  const closed = new Promise<number>(resolve => raw.on('close', resolve));

  const send = (type: string, data: unknown = {}) => raw.send(JSON.stringify({type, data}));

  /** Takes the oldest unread frame of a type, waiting for one if need be. */
  async function next<Type extends keyof ServerFrames>(type: Type) {
    for (;;) {
      const index = unread.findIndex(frame => frame.type === type);
      if (index >= 0) return unread.splice(index, 1)[0]?.data as ServerFrames[Type];
      await once(raw, 'message');
    }
  }

  /** Takes all that this socket's server has sent so far, which shows what did not arrive. */
  async function drain() {
    send('ping');
    await next('pong');
    return unread.splice(0);
  }

  await next('ready');
  return {raw, send, next, drain, closed, close: () => raw.terminate()};
}
