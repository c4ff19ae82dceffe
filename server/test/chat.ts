import {randomUUID} from 'node:crypto';
import {routes, type ThreadKind} from '@vanside/contract';
import type {Client} from './client';
import type {openSocket} from './socket';

interface Talker extends Client {
  id: string;
  connect(serverUrl?: string): ReturnType<typeof openSocket>;
}

/** Someone's open socket, with the means to write in one of a driver's threads and to read it. */
export async function joinThread(
  person: Talker,
  driver: Talker,
  kind: ThreadKind = 'Dispatch',
  serverUrl?: string,
) {
  const [thread] = (await driver.call(routes.listThreads, {query: {kind}})).items;
  if (!thread) throw new Error(`The driver has no ${kind} thread.`);
  const params = {id: thread.id};
  const socket = await person.connect(serverUrl);

  /** Sends without waiting for the answer. */
  function post(body: unknown, more: object = {}) {
    const frame = {threadId: params.id, clientId: randomUUID(), body, ...more};
    socket.send('message.send', frame);
    return frame;
  }

  return {
    ...socket,
    threadId: thread.id,
    post,
    say(body: string, more?: object) {
      post(body, more);
      return socket.next('message.ack');
    },
    thread: () => person.call(routes.getThread, {params}),
    readTo: (seq: number) => person.call(routes.markThreadRead, {params, body: {seq}}),
    history: async () =>
      (await person.call(routes.listMessages, {params, query: {after: 0, limit: 100}})).items,
  };
}
