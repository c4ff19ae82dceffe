import {randomUUID} from 'node:crypto';
import {setTimeout as wait} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from '../log';
import type {LiveEvent} from './events';

// Events cross between processes by LISTEN/NOTIFY. A payload must stay under 8,000 bytes, so a
// batch travels in numbered parts; one statement sends them, so they arrive together and in order.
const CHANNEL = 'live';
const PARTS = /.{1,7800}/g;

const GATHER_MS = 5;
const RETRY_MS = 500;
const PROBE_EVERY_MS = 15_000;
const MOST_WAITING_EVENTS = 50_000;

export interface RelaySender {
  origin: string;
  send(event: LiveEvent): void;
  /** Sends what still waits, giving up on a failure. */
  close(): Promise<void>;
}

export function createRelaySender(pool: pg.Pool): RelaySender {
  const origin = randomUUID();
  let waiting: LiveEvent[] = [];
  let sending: Promise<void> | undefined;
  let isClosing = false;

  function notify(events: LiveEvent[]) {
    const parts = Buffer.from(JSON.stringify(events)).toString('base64').match(PARTS) ?? [];
    const payloads = parts.map((part, index) => `${origin} ${parts.length - 1 - index} ${part}`);
    return pool.query({
      name: 'relay',
      text: `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`,
      values: [payloads],
    });
  }

  async function sendAll() {
    while (waiting.length > 0) {
      await wait(GATHER_MS);
      const batch = waiting;
      waiting = [];
      await notify(batch).catch(async () => {
        if (isClosing) return;
        waiting = batch.concat(waiting).slice(-MOST_WAITING_EVENTS);
        await wait(RETRY_MS);
      });
    }
    sending = undefined;
  }

  return {
    origin,
    send(event) {
      waiting.push(event);
      sending ??= sendAll();
    },
    async close() {
      isClosing = true;
      await sending;
    },
  };
}

interface ListenerOptions {
  databaseUrl: string;
  /** This process's own events are delivered without the round trip, and so skipped here. */
  origin: string;
  log: Logger;
  onEvent(event: LiveEvent): void;
  /** Listening again after a break, in which events may have been missed. */
  onResume(): void;
}

export async function listenToRelay({
  databaseUrl,
  origin,
  log,
  onEvent,
  onResume,
}: ListenerOptions) {
  let client: pg.Client;
  let isClosed = false;

  async function listen() {
    let received = '';
    const next = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'vanside listener',
      connectionTimeoutMillis: PROBE_EVERY_MS,
      query_timeout: PROBE_EVERY_MS,
    });
    client = next;
    next.on('error', err => log.warn({err}, 'the live listener lost its connection'));
    next.on('notification', ({payload = ''}) => {
      const [sender, partsLeft, part] = payload.split(' ');
      if (sender === origin) return;
      received += part;
      if (partsLeft !== '0') return;
      const events = JSON.parse(Buffer.from(received, 'base64').toString()) as LiveEvent[];
      received = '';
      events.forEach(event => onEvent(event));
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    next.once('end', () => void resume());
  }

  async function resume() {
    while (!isClosed) {
      try {
        await listen();
        return onResume();
      } catch {
        void client.end();
        await wait(RETRY_MS);
      }
    }
  }

  await listen();
  // A connection that died without a word would otherwise stay silent for ever.
  const probe = setInterval(() => {
    const probed = client;
    probed.query('select').catch(() => probed.end());
  }, PROBE_EVERY_MS);

  return {
    async close() {
      isClosed = true;
      clearInterval(probe);
      await client.end();
    },
  };
}
