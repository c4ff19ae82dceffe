import {limits, type ClientFrames, type ServerFrame} from '@vanside/contract';
import type {Caller} from '../caller';
import {asRefusal, invalid, tooLarge} from '../errors';
import type {Services} from '../services';
import {writeFrame, type Connection} from './hub';

export interface FrameCall {
  /** As it arrived: the handler validates it. */
  data: unknown;
  caller: Caller;
  reply(frame: ServerFrame): void;
}

type FrameHandler = (call: FrameCall, services: Services) => Promise<void> | void;
export type FrameHandlers = Partial<Record<keyof ClientFrames, FrameHandler>>;

const MOST_WAITING_FRAMES = 32;

const answerPing: FrameHandler = ({reply}, {clock}) =>
  reply({type: 'pong', data: {now: clock().toISOString()}});

function parseFrame(bytes: Buffer): {type?: unknown; data?: unknown} {
  if (bytes.length > limits.socketFrameBytes) {
    throw tooLarge(`A frame can be at most ${limits.socketFrameBytes / 1024} KB.`);
  }
  try {
    return (JSON.parse(bytes.toString()) as object | null) ?? {};
  } catch {
    throw invalid('A frame must be JSON, as {type, data}.');
  }
}

/** Gives each connection a reader that handles its frames one at a time, in the order sent. */
export function createFrameReader(featureHandlers: FrameHandlers, services: Services) {
  const handlers = new Map<unknown, FrameHandler>(
    Object.entries({ping: answerPing, ...featureHandlers}),
  );

  async function dispatchFrame(connection: Connection, bytes: Buffer) {
    const {caller, socket} = connection;
    if (socket.readyState !== socket.OPEN) return;
    const reply = (frame: ServerFrame) => writeFrame(connection, JSON.stringify(frame));
    try {
      const {type, data} = parseFrame(bytes);
      const handler = handlers.get(type);
      if (!handler) throw invalid("That isn't a type of frame that this server takes.");
      await handler({data, caller, reply}, services);
    } catch (err) {
      const refusal = asRefusal(err);
      if (refusal.status >= 500) services.log.error({err}, 'frame failed');
      reply({
        type: 'message.rejected',
        data: {clientId: null, status: refusal.status, ...refusal.body},
      });
    }
  }

  return (connection: Connection) => {
    const {socket} = connection;
    const waiting: Buffer[] = [];

    async function drain() {
      for (let next = waiting[0]; next; next = waiting[0]) {
        await dispatchFrame(connection, next);
        waiting.shift();
      }
      if (socket.isPaused) socket.resume();
    }

    socket.on('message', (bytes: Buffer) => {
      const count = waiting.push(bytes);
      if (count === 1) void drain();
      // A flood then backs up in the sender's own connection, not in this process.
      else if (count >= MOST_WAITING_FRAMES) socket.pause();
    });
  };
}
