import {SOCKET_SIGNED_OUT, routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';
import {endSessionsOf} from '../sign-in';

const server = await startTestServer();

test('a dispatcher can reach no HR message, photo, preview or search hit', async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const phone = await joinThread(driver, driver, 'HR');
  const [hrDesk, dispatchDesk] = [await joinThread(hr, driver, 'HR'), await dispatcher.connect()];
  const key = await driver.uploadPhoto();

  await phone.say('A concern about my dispatcher', {attachmentKey: key});
  await hrDesk.say('Thank you for the concern');
  await hrDesk.readTo(2);

  expect(await dispatchDesk.drain()).toEqual([]);
  for (const query of [{search: 'concern'}, {kind: 'HR'}, {filter: 'unread'}] as const) {
    expect((await dispatcher.call(routes.listThreads, {query})).items).toEqual([]);
  }
  const {items} = await dispatcher.call(routes.listThreads, {query: {driverId: driver.id}});
  expect(items).toMatchObject([{kind: 'Dispatch', preview: null}]);
  expect((await dispatcher.attempt(routes.getMedia, {params: {key}})).status).toBe(404);

  expect(await hrDesk.next('message.new')).toMatchObject({attachmentKey: key});
  expect((await hr.call(routes.listThreads, {query: {search: 'concern'}})).items).toHaveLength(1);
  expect((await hr.attempt(routes.getMedia, {params: {key}})).status).toBe(200);
});

test("a thread that isn't the caller's can't be read, marked, written in or overheard", async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const rival = await server.createFleet();
  const outsiders = [
    [dispatcher, 'HR'],
    [otherDriver, 'Dispatch'],
    [rival.hr, 'Dispatch'],
  ] as const;

  for (const [outsider, kind] of outsiders) {
    const [phone, outside] = [
      await joinThread(driver, driver, kind),
      await joinThread(outsider, driver, kind),
    ];
    await phone.say('Private');
    const before = await phone.thread();

    const params = {id: phone.threadId};
    const answers = await Promise.all([
      outsider.attempt(routes.getThread, {params}),
      outsider.attempt(routes.listMessages, {params}),
      outsider.attempt(routes.markThreadRead, {params, body: {seq: 9}}),
    ]);
    expect(answers.map(({status}) => status)).toEqual([404, 404, 404]);

    outside.post('Hello');
    expect(await outside.drain()).toMatchObject([{type: 'message.rejected', data: {status: 404}}]);
    expect(await phone.thread()).toEqual(before);
  }
});

test("a photo can't be borrowed from someone else, or moved out of an HR thread", async () => {
  const {driver, otherDriver} = await server.createFleet();
  const [forHr, borrowed] = [await driver.uploadPhoto(), await otherDriver.uploadPhoto()];
  await (await joinThread(driver, driver, 'HR')).say('', {attachmentKey: forHr});
  const phone = await joinThread(driver, driver);

  for (const attachmentKey of [forHr, borrowed]) {
    phone.post('Look', {attachmentKey});
    expect(await phone.drain()).toMatchObject([{data: {error: {code: 'unknown_media'}}}]);
  }
  expect(await phone.thread()).toMatchObject({lastSeq: 0});
});

test("a deactivated person's socket closes at once", async () => {
  const {driver} = await server.createFleet();
  const phone = await driver.connect();
  await endSessionsOf(server.db, [driver.id]);
  expect(await phone.closed).toBe(SOCKET_SIGNED_OUT);
});

test('a socket whose sign-in has ended can send nothing, even if it never heard so', async () => {
  const {driver, dispatcher} = await server.createFleet();
  const [phone, desk] = [await joinThread(driver, driver), await joinThread(dispatcher, driver)];
  await server.db.run(sql`delete from sessions where person_id = ${driver.id}`);

  phone.post('Still here');
  expect(await phone.next('message.rejected')).toMatchObject({status: 401});
  expect(await desk.history()).toEqual([]);
});
