import {expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();

async function countUnreadNotifications(person: {id: string}) {
  const {count} = await server.db.one<{count: number}>(sql`
    select count(*) from notifications where person_id = ${person.id} and read_at is null`);
  return count;
}

test("reading a thread marks the driver's notification read", async () => {
  const {driver, dispatcher} = await server.createFleet();
  await (await joinThread(dispatcher, driver)).say('Take lane C');
  expect(await countUnreadNotifications(driver)).toBe(1);

  await (await joinThread(driver, driver)).readTo(1);

  expect(await countUnreadNotifications(driver)).toBe(0);
});

test("one dispatcher's receipt marks the other dispatchers' notifications read", async () => {
  const {driver, dispatcher, add} = await server.createFleet();
  const otherDispatcher = await add({name: 'Dana Brooks', role: 'Dispatcher'});
  await (await joinThread(driver, driver)).say('Running late');
  expect(await countUnreadNotifications(otherDispatcher)).toBe(1);

  await (await joinThread(dispatcher, driver)).readTo(1);

  expect(await countUnreadNotifications(otherDispatcher)).toBe(0);
});

test('a receipt for an earlier message leaves the notification unread', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const staffClient = await joinThread(dispatcher, driver);
  await staffClient.say('Take lane C');
  await staffClient.say('Correction: lane D');

  await (await joinThread(driver, driver)).readTo(1);

  expect(await countUnreadNotifications(driver)).toBe(1);
});
