import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import {startTestServer} from '../../../test/harness';
import {createSessionChecks} from '../sign-in';
import {sendMessage} from './sending';

const server = await startTestServer();
const sessionChecks = createSessionChecks(server.services);

/** Starts the thread's notification cooldown, so that later sends take the batched path. */
async function createSender(driver) {
  const chat = await joinThread(driver, driver);
  await chat.say('First');
  const caller = await sessionChecks.person(driver.accessToken);
  return {
    threadId: chat.threadId,
    sendText: (body, threadId = chat.threadId) =>
      sendMessage(server.db, caller, {threadId, clientId: randomUUID(), body}, new Date()),
    listMessages: async () => (await chat.history()).map(({seq, body}) => `${seq} ${body}`),
  };
}

test('each send in a batch is authorized for its own caller', async () => {
  const {driver, otherDriver} = await server.createFleet();
  const [sender, otherSender] = [await createSender(driver), await createSender(otherDriver)];
  const outsider = await createSender((await server.createFleet()).driver);

  const results = await Promise.allSettled([
    sender.sendText('Own thread'),
    outsider.sendText('Foreign thread', otherSender.threadId),
  ]);

  expect(results).toMatchObject([{status: 'fulfilled'}, {reason: {status: 404}}]);
  expect(await otherSender.listMessages()).toEqual(['1 First']);
});

test('two sends to one thread in a batch get consecutive sequence numbers', async () => {
  const sender = await createSender((await server.createFleet()).driver);

  await Promise.all([sender.sendText('Second'), sender.sendText('Third')]);

  expect(await sender.listMessages()).toEqual(['1 First', '2 Second', '3 Third']);
});
