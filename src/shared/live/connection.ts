import {SOCKET_PATH, type ClientFrame, type ServerFrame} from '@vanside/contract';
import type {Device} from '@/shared/device';
import type {Timer} from '@/shared/lib/backoff';

const HANDSHAKE_MS = 15_000;
const PING_EVERY_MS = 25_000;
const PONG_WITHIN_MS = 8_000;

interface ConnectionListeners {
  onFrame(frame: ServerFrame): void;
  /** The socket closed or fell silent. Called at most once, and never after `close`. */
  onLost(closeCode?: number): void;
}

export type Connection = ReturnType<typeof openConnection>;

function parseFrame(text: string): ServerFrame | null {
  try {
    return JSON.parse(text) as ServerFrame | null;
  } catch {
    return null;
  }
}

/** One socket, with a heartbeat: in a dead zone a socket goes quiet without ever closing. */
export function openConnection(
  device: Pick<Device, 'serverUrl' | 'openSocket'>,
  accessToken: string,
  {onFrame, onLost}: ConnectionListeners,
) {
  let isClosed = false;
  let isAwaitingReply = true;
  let heardAt = Date.now();
  let timer: Timer = setTimeout(() => lose(), HANDSHAKE_MS);

  const url = device.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  const socket = device.openSocket(url, accessToken, {
    // An open socket is of no use until the server's `ready` frame.
    onOpen() {},
    onMessage(text) {
      if (isClosed) return;
      heardAt = Date.now();
      isAwaitingReply = false;
      after(PING_EVERY_MS, ping);
      const frame = parseFrame(text);
      if (frame) onFrame(frame);
    },
    onClose: lose,
  });

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function send(frame: ClientFrame) {
    socket.send(JSON.stringify(frame));
  }

  function ping() {
    if (isAwaitingReply) return;
    isAwaitingReply = true;
    after(PONG_WITHIN_MS, lose);
    send({type: 'ping', data: {}});
  }

  function close() {
    isClosed = true;
    clearTimeout(timer);
    socket.close();
  }

  function lose(closeCode?: number) {
    if (isClosed) return;
    close();
    onLost(closeCode);
  }

  return {
    send,
    ping,
    close,
    /** True after the app was suspended, when the heartbeat could not run. */
    hasMissedHeartbeat: () => Date.now() - heardAt > PING_EVERY_MS + PONG_WITHIN_MS,
  };
}
