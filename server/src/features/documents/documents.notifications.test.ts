import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {issueWriteUp, signAs} from '../../../test/documents';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();

async function getUnreadTitles(client: Client) {
  const {items} = await client.call(routes.listNotifications);
  return items.filter(({readAt}) => !readAt).map(({title}) => title);
}

test('signing marks the notification of only that document as read', async () => {
  const {driver, hr} = await server.createFleet();
  await issueWriteUp(hr, driver);
  await signAs(driver, await issueWriteUp(hr, driver));
  expect(await getUnreadTitles(driver)).toEqual(['Document to sign']);
});

test('declining marks the notification as read', async () => {
  const {driver, hr} = await server.createFleet();
  const {id} = await issueWriteUp(hr, driver);
  await driver.call(routes.declineDocument, {params: {id}, body: {reason: 'I was on time.'}});
  expect(await getUnreadTitles(driver)).toEqual([]);
});

test('withdrawing leaves only the withdrawal notification unread', async () => {
  const {driver, hr} = await server.createFleet();
  const {id} = await issueWriteUp(hr, driver);
  await hr.call(routes.withdrawDocument, {params: {id}, body: {reason: 'Wrong driver.'}});
  expect(await getUnreadTitles(driver)).toEqual(['Document withdrawn']);
});
