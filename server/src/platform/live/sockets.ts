import {STATUS_CODES, type IncomingMessage, type Server} from 'node:http';
import type {Duplex} from 'node:stream';
import {SOCKET_PATH, limits, type ServerFrame} from '@vanside/contract';
import {WebSocketServer, type WebSocket} from 'ws';
import {bearerToken, type Gatekeeper} from '../caller';
import {asRefusal, notFound, notSignedIn, type Refusal} from '../errors';
import {createEncryptionCheck} from '../http/encryption';
import type {Services} from '../services';
import {createFrameReader, type FrameHandlers} from './frames';
import {closeAsSignedOut, writeFrame, type Connection, type Hub} from './hub';

const HEARTBEAT_MS = 30_000;
const RESTARTING = 1012;
// A frame a little past the limit is answered in words. Past this, ws closes with 1009 unread.
const LARGEST_READ_FRAME = 4 * limits.socketFrameBytes;

interface SocketOptions {
  server: Server;
  hub: Hub;
  gatekeeper: Gatekeeper;
  frames: FrameHandlers;
  services: Services;
}

// Every error is followed by a close, which is where the cleaning up happens.
const ignore = () => undefined;

function refuseUpgrade(stream: Duplex, {status, body}: Refusal) {
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json`;
  stream.end(`${head}\r\n\r\n${JSON.stringify(body)}`, () => stream.destroy());
}

export function acceptSockets({server, hub, gatekeeper, frames, services}: SocketOptions) {
  const upgrader = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LARGEST_READ_FRAME,
  });
  const readFrames = createFrameReader(frames, services);
  const assertEncrypted = createEncryptionCheck(services.settings.trustedProxies);
  const unanswered = new WeakSet<WebSocket>();

  function sendReady(connection: Connection) {
    const frame: ServerFrame = {type: 'ready', data: {now: services.clock().toISOString()}};
    writeFrame(connection, JSON.stringify(frame));
  }

  function subscribeConnection(connection: Connection, token: string) {
    const {socket} = connection;
    hub.add(connection);
    readFrames(connection);
    socket.on('error', ignore);
    socket.on('pong', () => unanswered.delete(socket));
    socket.on('close', () => hub.remove(connection));
    // A session that ended during the handshake was announced before this socket subscribed.
    gatekeeper.person(token).then(
      stillSignedIn => (stillSignedIn ? sendReady(connection) : socket.terminate()),
      () => socket.terminate(),
    );
  }

  async function upgradeRequest(request: IncomingMessage, stream: Duplex, head: Buffer) {
    assertEncrypted(request);
    if (request.url?.split('?')[0] !== SOCKET_PATH) throw notFound('address');
    const token = bearerToken(request.headers.authorization);
    const caller = token && (await gatekeeper.person(token));
    if (!caller) throw notSignedIn();
    upgrader.handleUpgrade(request, stream, head, socket =>
      subscribeConnection({caller, socket, stream}, token),
    );
  }

  server.on('upgrade', (request, stream, head) => {
    stream.on('error', ignore);
    upgradeRequest(request, stream, head).catch((error: unknown) =>
      refuseUpgrade(stream, asRefusal(error)),
    );
  });

  // Catches the sign-ins that ran out, and any ending whose announcement was lost.
  async function closeEnded() {
    const connections = [...hub.connections];
    const ended = new Set(
      await gatekeeper.endedAmong(connections.map(({caller}) => caller.sessionId)),
    );
    for (const {caller, socket} of connections) {
      if (ended.has(caller.sessionId)) closeAsSignedOut(socket);
    }
  }

  const heartbeat = setInterval(() => {
    for (const {socket} of hub.connections) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
    closeEnded().catch((err: unknown) => services.log.warn({err}, 'sign-ins were not rechecked'));
  }, HEARTBEAT_MS);

  const terminateAll = () => hub.connections.forEach(({socket}) => socket.terminate());

  return {
    /** After a break in the relay: has every app that is still signed in catch up. */
    resubscribe: () => closeEnded().then(() => hub.connections.forEach(sendReady), terminateAll),
    close() {
      clearInterval(heartbeat);
      upgrader.close();
      hub.connections.forEach(({socket}) => socket.close(RESTARTING));
    },
    terminateAll,
  };
}
