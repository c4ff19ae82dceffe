import {randomUUID} from 'node:crypto';
import {HOUR_MS, limits, routes} from '@vanside/contract';
import {afterEach, expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();
const peer = await server.startPeer();

const upTo = (count: number) => Array.from({length: count}, (_, index) => index + 1);

afterEach(server.clock.reset);

test('a message is stored before its ack, and reaches both sides', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];

  const {clientId} = phone.post('  On my way 🚚 ');
  const ack = await phone.next('message.ack');

  const stored = await desk.history();
  expect(stored).toMatchObject([
    {seq: 1, clientId, senderId: driver.id, senderName: 'Maya Chen', body: 'On my way 🚚'},
  ]);
  expect(ack).toEqual({clientId, id: stored[0]?.id});
  expect([await desk.next('message.new')]).toEqual(stored);
  expect([await phone.next('message.new')]).toEqual(stored);
});

test('a resend is acked with the same id, and is neither stored nor delivered again', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const first = await (await joinThread(driver, driver)).say('Running late');
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];

  expect(await phone.say('Running late', {clientId: first.clientId})).toEqual(first);
  expect(await desk.thread()).toMatchObject({lastSeq: 1, unreadCount: 1});
  expect(await desk.drain()).toEqual([]);
});

test('copies and other senders that race through two processes leave no gap and no double', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const phones = await Promise.all(
    [server, peer, server, peer].map(({url}) => joinThread(driver, driver, 'Dispatch', url)),
  );
  const desk = await joinThread(dispatcher, driver);

  for (const round of upTo(15)) {
    const clientId = randomUUID();
    const [, ...acks] = await Promise.all([
      desk.say(`Desk ${round}`),
      ...phones.map(phone => phone.say(`Van ${round}`, {clientId})),
    ]);
    expect(new Set(acks.map(({id}) => id)).size).toBe(1);
  }

  expect((await desk.history()).map(({seq}) => seq)).toEqual(upTo(30));
  expect(await desk.thread()).toMatchObject({lastSeq: 30, unreadCount: 15});
});

test("times never run backwards in a thread, even when a server's clock does", async () => {
  const {driver} = await server.createFleet();
  const phone = await joinThread(driver, driver);
  await phone.say('First');
  server.clock.advance(-HOUR_MS);
  await phone.say('Second');

  const [first, second] = await phone.history();
  expect(second?.sentAt).toBe(first?.sentAt);
});

test("sender and reader on different processes, also after the listeners' connections are cut", async () => {
  const {driver, dispatcher} = await server.createFleet();
  const phone = await joinThread(driver, driver);
  const desk = await joinThread(dispatcher, driver, 'Dispatch', peer.url);
  const longest = '語'.repeat(limits.messageChars);

  await phone.say(longest);
  expect(await desk.next('message.new')).toMatchObject({seq: 1, body: longest});

  await server.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'vanside listener'`);
  await phone.say('During the cut');
  await desk.next('ready');
  expect((await desk.history()).at(-1)).toMatchObject({body: 'During the cut'});

  await phone.say('After the cut');
  await expect.poll(async () => (await desk.next('message.new')).body).toBe('After the cut');
});

test('100 queued messages go through in order, and pages give each once in both directions', async () => {
  const {driver} = await server.createFleet();
  const phone = await joinThread(driver, driver);
  const sent = upTo(100).map(number => phone.post(String(number)));
  for (const {clientId} of sent) expect(await phone.next('message.ack')).toMatchObject({clientId});

  async function readAll(query: object, cursor?: string): Promise<number[]> {
    const {items, nextCursor} = await driver.call(routes.listMessages, {
      params: {id: phone.threadId},
      query: {limit: 30, cursor, ...query},
    });
    return [
      ...items.map(({body}) => Number(body)),
      ...(nextCursor ? await readAll(query, nextCursor) : []),
    ];
  }
  expect(await readAll({})).toEqual(upTo(100).reverse());
  expect(await readAll({after: 10})).toEqual(upTo(100).slice(10));
  expect(await readAll({before: 41})).toEqual(upTo(40).reverse());
  expect(await readAll({after: 100})).toEqual([]);
});

test('a malformed message is rejected in words, and the socket carries on', async () => {
  const {driver} = await server.createFleet();
  const phone = await joinThread(driver, driver);
  const refusals: [unknown, object, string][] = [
    ['   ', {}, 'Write a message or add a photo.'],
    [42, {}, 'A message must be text.'],
    ['a\0b', {}, "A message has a character that can't be saved."],
    ['x'.repeat(limits.messageChars + 1), {}, 'A message can be at most 4,000 characters.'],
    ['Hello', {threadId: 'dispatch'}, 'The thread must be a UUID.'],
    ['Hello', {clientId: 'one'}, 'The client id must be a UUID.'],
    [
      'Hello',
      {attachmentKey: randomUUID()},
      "That picture isn't one you uploaded for this. Add it again.",
    ],
  ];

  for (const [body, more, message] of refusals) {
    const {clientId} = phone.post(body, more);
    expect(await phone.next('message.rejected')).toMatchObject({
      clientId,
      status: 400,
      error: {message},
    });
  }
  phone.send('message.send', null);
  expect(await phone.next('message.rejected')).toMatchObject({clientId: null, status: 400});

  await phone.say('', {attachmentKey: await driver.uploadPhoto()});
  expect(await phone.thread()).toMatchObject({lastSeq: 1, preview: {hasPhoto: true}});
});

test('a flood is told the limit, and holds up nobody else', async () => {
  const {driver, otherDriver} = await server.createFleet();
  const flooder = await joinThread(driver, driver);
  upTo(301).forEach(() => flooder.post(''));

  const answers = await flooder.drain();
  expect(answers.slice(-2).map(({data}) => data)).toMatchObject([
    {status: 400},
    {status: 429, error: {message: expect.stringContaining('300 messages in 10 seconds')}},
  ]);
  const neighbour = await joinThread(otherDriver, otherDriver);
  expect(await neighbour.say('All fine here')).toHaveProperty('id');
});
