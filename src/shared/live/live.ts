import {
  SOCKET_SIGNED_OUT,
  type ClientFrame,
  type ServerFrame,
  type ServerFrames,
} from '@vanside/contract';
import {ApiError} from '@/shared/api/ApiError';
import type {Device} from '@/shared/device';
import {backoffMs, type Timer} from '@/shared/lib/backoff';
import {openConnection, type Connection} from './connection';

const REPLY_WITHIN_MS = 15_000;

interface LiveOptions {
  device: Pick<Device, 'serverUrl' | 'openSocket' | 'connectivity'>;
  accessToken(): string;
  /** Any signed-in REST call. It renews an expired token, or finds that the sign-in has ended. */
  checkSignIn(): Promise<unknown>;
  retryDelayMs?(failures: number): number;
}

/** Hears each frame, and null when the socket is lost. */
type Listener = (frame: ServerFrame | null) => void;

export type Live = ReturnType<typeof createLive>;

/** The socket of one sign-in. From the first `wake` until `close`, it keeps itself connected. */
export function createLive({
  device,
  accessToken,
  checkSignIn,
  retryDelayMs = backoffMs,
}: LiveOptions) {
  const listeners = new Set<Listener>();
  let connection: Connection | undefined;
  let retry: Timer | undefined;
  let failures = 0;
  let isReady = false;
  let isClosed = false;

  const tell: Listener = frame => [...listeners].forEach(listener => listener(frame));
  const canConnect = () => !isClosed && device.connectivity.isOnline();

  function listen(listener: Listener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function connect() {
    clearTimeout(retry);
    if (connection || !canConnect()) return;
    connection = openConnection(device, accessToken(), {
      onFrame(frame) {
        if (frame.type === 'ready') {
          isReady = true;
          failures = 0;
        }
        tell(frame);
      },
      onLost(closeCode) {
        // A refused handshake looks like any outage, so only REST can tell the two apart.
        if (!isReady || closeCode === SOCKET_SIGNED_OUT) checkSignIn().catch(() => {});
        disconnect();
        retry = setTimeout(connect, retryDelayMs(++failures));
      },
    });
  }

  function disconnect() {
    clearTimeout(retry);
    connection?.close();
    connection = undefined;
    isReady = false;
    tell(null);
  }

  /** False when there is no socket to send on. */
  function send(frame: ClientFrame): boolean {
    if (isReady) connection?.send(frame);
    return isReady;
  }

  /**
   * Sends a frame once the socket is ready, and answers with the first thing that `pickReply`
   * makes of a frame. It fails as unreachable if the socket is lost or no reply comes.
   */
  function request<Reply>(
    frame: ClientFrame,
    pickReply: (frame: ServerFrame) => Reply | undefined,
  ): Promise<Reply> {
    if (!canConnect()) return Promise.reject(ApiError.unreachable());
    return new Promise((resolve, reject) => {
      let isSent = isReady;
      const timer = setTimeout(() => finish(), REPLY_WITHIN_MS);
      const stopListening = listen(heard => {
        if (!heard) return finish();
        isSent ||= send(frame);
        const reply = pickReply(heard);
        if (reply !== undefined) finish(reply);
      });
      function finish(reply?: Reply) {
        clearTimeout(timer);
        stopListening();
        if (reply === undefined) reject(ApiError.unreachable());
        else resolve(reply);
      }
      if (!send(frame)) connect();
    });
  }

  return {
    send,
    request,
    isReady: () => isReady,

    /** Listens for one type of frame, until the answer is called. */
    on<Type extends keyof ServerFrames>(type: Type, listener: (data: ServerFrames[Type]) => void) {
      return listen(frame => {
        if (frame?.type === type) listener(frame.data as ServerFrames[Type]);
      });
    },

    /** Connects, or proves the socket, now: for a start, the foreground or a change of network. */
    wake() {
      if (!canConnect() || connection?.hasMissedHeartbeat()) disconnect();
      failures = 0;
      connection?.ping();
      connect();
    },

    close() {
      isClosed = true;
      disconnect();
    },
  };
}
