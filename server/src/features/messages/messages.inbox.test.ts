import {MINUTE_MS, routes, type RouteQuery} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();

const inboxOf = async (staff: Client, query?: Partial<RouteQuery<typeof routes.listThreads>>) =>
  (await staff.call(routes.listThreads, {query})).items;

const noticesTo = ({id}: {id: string}) =>
  server.db.all(
    sql`select title, body from notifications where person_id = ${id} order by created_at`,
  );

afterEach(server.clock.reset);

test('the inbox lists every driver: by latest activity, then the silent ones by name', async () => {
  const {driver, otherDriver, dispatcher, hr, add} = await server.createFleet();
  for (const name of ['Zoe Park', 'Abe Stone']) await add({name, role: 'Driver'});
  const gone = await add({name: 'Gus Gone', role: 'Driver'});
  await server.db.run(sql`update people set active = false where id = ${gone.id}`);
  await (await joinThread(driver, driver)).say('Earlier');
  server.clock.advance(MINUTE_MS);
  await (await joinThread(dispatcher, otherDriver)).say('Later');

  const names: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await dispatcher.call(routes.listThreads, {query: {limit: 1, cursor}});
    names.push(...page.items.map(({driverName}) => driverName));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(names).toEqual(['Theo Brandt', 'Maya Chen', 'Abe Stone', 'Zoe Park']);
  expect(await inboxOf(hr)).toHaveLength(8);
  expect((await inboxOf(driver)).map(({kind}) => kind)).toEqual(['Dispatch', 'HR']);
});

test('a search finds names without their accents, and shows the words that it found', async () => {
  const {driver, dispatcher, add} = await server.createFleet();
  await add({name: 'Tomás Herrera', role: 'Driver'});
  const phone = await joinThread(driver, driver);
  await phone.say(`${'Long story. '.repeat(30)}The GATE code is 4471`);
  await phone.say('Battery at 10%');

  expect(await inboxOf(dispatcher, {search: 'tomas'})).toMatchObject([
    {driverName: 'Tomás Herrera'},
  ]);
  expect(await inboxOf(dispatcher, {search: 'gate'})).toMatchObject([
    {preview: {seq: 1, body: expect.stringMatching(/^….{20}GATE code is 4471$/)}},
  ]);
  expect(await inboxOf(dispatcher, {search: '%'})).toMatchObject([{preview: {seq: 2}}]);
  expect(await inboxOf(dispatcher, {search: '_'})).toEqual([]);
});

test("unread counts follow reading, not replying, and a person's other phone hears of it", async () => {
  const {driver, dispatcher} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];
  await desk.say('Lane C');
  await phone.say('Queued an hour ago');
  await desk.say('Lane D, sorry');
  expect(await phone.thread()).toMatchObject({unreadCount: 2, driverReadSeq: 0});

  const otherPhone = await driver.connect();
  await phone.readTo(2);
  expect(await otherPhone.drain()).toContainEqual({type: 'changed', data: {topics: ['threads']}});
  await phone.readTo(1);
  expect(await phone.thread()).toMatchObject({unreadCount: 1, driverReadSeq: 2});
  await phone.readTo(99);
  expect(await phone.thread()).toMatchObject({unreadCount: 0, driverReadSeq: 3});
  expect(await desk.thread()).toMatchObject({unreadCount: 1, driverReadSeq: 3, staffReadSeq: 0});
});

test('unread counts stay exact while sends and receipts race', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];

  for (let round = 1; round <= 15; round++) {
    await Promise.all([desk.readTo(99), phone.say('More'), desk.readTo(round)]);
    const {lastSeq, staffReadSeq, unreadCount} = await desk.thread();
    expect(unreadCount).toBe(lastSeq - staffReadSeq);
  }
});

test('HR looking into a Dispatch thread leaves it unread for dispatch', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  await (await joinThread(driver, driver)).say('Need a rescue');
  await (await joinThread(hr, driver)).readTo(1);

  expect(await dispatcher.call(routes.getInboxCounts)).toEqual({unread: 1, awaitingReply: 1});
  expect(await inboxOf(dispatcher, {filter: 'unread'})).toMatchObject([{unreadCount: 1}]);
  expect(await hr.call(routes.getInboxCounts)).toEqual({unread: 0, awaitingReply: 0});
});

test('a thread awaits a reply until staff write one, or say that its last message needs none', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];
  const waiting = () => inboxOf(dispatcher, {filter: 'awaitingReply'});
  const waive = (seq: number) =>
    dispatcher.call(routes.waiveReply, {params: {id: desk.threadId}, body: {seq}});

  await phone.say('Which lane?');
  await desk.readTo(1);
  expect(await waiting()).toHaveLength(1);
  await desk.say('C');
  expect(await waiting()).toEqual([]);

  await phone.say('Thanks');
  await phone.say('And which van?');
  await waive(3);
  expect(await waiting()).toHaveLength(1);
  await waive(4);
  expect(await waiting()).toEqual([]);
});

test('an HR thread says whether the fleet has anyone to read it', async () => {
  const {driver, hr} = await server.createFleet();
  expect(await inboxOf(driver, {kind: 'HR'})).toMatchObject([{staffed: true}]);
  await server.db.run(sql`update people set role = 'Driver' where id = ${hr.id}`);
  expect(await inboxOf(driver, {kind: 'HR'})).toMatchObject([{staffed: false}]);
  expect(await inboxOf(hr)).toMatchObject([{driverId: hr.id}, {driverId: hr.id}]);
});

test('a burst notifies once, and again after a minute or once the thread is read', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];

  await phone.say('One');
  await phone.say('Two');
  server.clock.advance(MINUTE_MS);
  await phone.say('Three');
  await desk.readTo(3);
  await phone.say('Four');
  await desk.say('Five');

  expect(await noticesTo(dispatcher)).toEqual(
    ['One', 'Three', 'Four'].map(body => ({title: 'Message from Maya Chen', body})),
  );
  expect(await noticesTo(driver)).toEqual([{title: 'Message from Dispatch', body: 'Five'}]);
  expect(await noticesTo(hr)).toEqual([]);
});

test('the notification of an HR message carries neither its words nor a name', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  await (await joinThread(driver, driver, 'HR')).say('About my medical leave');
  await (await joinThread(hr, driver, 'HR')).say('Your leave is fine');

  const body = 'Open Vanside to read it.';
  expect(await noticesTo(hr)).toEqual([{title: 'Message for HR', body}]);
  expect(await noticesTo(driver)).toEqual([{title: 'Message from HR', body}]);
  expect(await noticesTo(dispatcher)).toEqual([]);
});

test('the unread count stays correct when a former driver replies in their thread as staff', async () => {
  const {driver, hr} = await server.createFleet();
  const {threadId, say} = await joinThread(driver, driver);
  await say('Sent as a driver');
  await hr.call(routes.updatePerson, {params: {id: driver.id}, body: {role: 'Dispatcher'}});
  const dispatcher = await server.signIn(driver);
  const chat = await joinThread(dispatcher, dispatcher);
  await chat.say('Sent as staff');

  await chat.readTo(2);

  expect(await chat.thread()).toMatchObject({id: threadId, unreadCount: 0});
});
