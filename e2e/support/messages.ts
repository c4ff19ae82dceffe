import {randomUUID} from 'node:crypto';
import {routes} from '@vanside/contract';
import {openSocket} from '../../server/test/socket';
import type {Phone} from './phone';
import type {Person, TestServer} from './server';

async function getDispatchThreadId(driver: Person) {
  const [thread] = (await driver.call(routes.listThreads, {query: {kind: 'Dispatch'}})).items;
  if (!thread) throw new Error(`No Dispatch thread exists for driver ${driver.id}.`);
  return thread.id;
}

/** Returns the stored bodies of `driver`'s Dispatch thread, oldest first. */
export async function listMessageBodies(driver: Person) {
  const params = {id: await getDispatchThreadId(driver)};
  const {items} = await driver.call(routes.listMessages, {params, query: {after: 0}});
  return items.map(message => message.body);
}

/** Sends `bodies` from `sender` to `driver`'s Dispatch thread, without a phone. */
export async function sendMessages(
  server: TestServer,
  sender: Person,
  driver: Person,
  bodies: string[],
) {
  const threadId = await getDispatchThreadId(driver);
  const socket = await openSocket(server.url, sender.accessToken);
  for (const body of bodies) {
    socket.send('message.send', {threadId, clientId: randomUUID(), body});
    await socket.next('message.ack');
  }
  socket.close();
}

export async function openThread(phone: Phone, tabName: 'Messages' | 'Inbox', rowTitle: string) {
  await phone.openTab(tabName);
  await phone.button(new RegExp(`^${rowTitle}\\b`)).click();
}
