import {randomUUID} from 'node:crypto';
import {addDays, routes, type NewAnnouncement} from '@vanside/contract';
import {expect, test} from 'vitest';
import {joinThread} from '../../../test/chat';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();

const announcement = (more: Partial<NewAnnouncement> = {}) => ({
  body: {clientId: randomUUID(), audience: 'Everyone' as const, body: 'Ice on the ramp', ...more},
});

/** Maya is in wave 1 today and Theo in wave 2. Ana's route is tomorrow's, and Gus has left. */
async function routedFleet() {
  const fleet = await server.createFleet();
  const ana = await fleet.add({name: 'Ana Ruiz', role: 'Driver'});
  const gus = await fleet.add({name: 'Gus Gone', role: 'Driver'});
  const plan = [
    [fleet.driver, '1', 0],
    [fleet.otherDriver, '2', 0],
    [ana, '2', 1],
    [gus, '2', 0],
  ] as const;
  for (const [{id}, wave, daysAhead] of plan) {
    await server.db.run(sql`
      insert into assignments (fleet_id, driver_id, date, route_code, station, shift_start, wave, updated_at)
      values (${fleet.id}, ${id}, ${addDays(fleet.today(), daysAhead)}, ${`CX${wave}`}, 'DWA7', '09:50',
        ${wave}, ${server.clock.now()})`);
  }
  await server.db.run(sql`update people set active = false where id = ${gus.id}`);
  return fleet;
}

test("it goes to everyone, to today's routed drivers or to one wave", async () => {
  const {dispatcher} = await routedFleet();
  const {items: audiences} = await dispatcher.call(routes.listAudiences);

  const reached = [];
  for (const {driverCount, ...audience} of audiences) {
    const {id, recipientCount} = await dispatcher.call(
      routes.createAnnouncement,
      announcement(audience),
    );
    expect(recipientCount).toBe(driverCount);
    const {items} = await dispatcher.call(routes.listRecipients, {params: {id}});
    reached.push([audience.wave ?? audience.audience, ...items.map(({driverName}) => driverName)]);
  }

  expect(reached).toEqual([
    ['Everyone', 'Ana Ruiz', 'Maya Chen', 'Theo Brandt'],
    ['Routed', 'Maya Chen', 'Theo Brandt'],
    ['1', 'Maya Chen'],
    ['2', 'Theo Brandt'],
  ]);
  const {items: inbox} = await dispatcher.call(routes.listThreads);
  expect(inbox.map(({routeCode}) => routeCode)).toEqual(['CX2', 'CX1', null]);
});

test('a group with nobody in it is refused, and leaves nothing behind', async () => {
  const {dispatcher} = await routedFleet();
  const refusalOf = async (wave?: string) =>
    (await dispatcher.attempt(routes.createAnnouncement, announcement({audience: 'Wave', wave})))
      .body.error.message;

  expect(await refusalOf()).toBe('Choose a wave.');
  expect(await refusalOf('9')).toBe('No driver is in that group today.');
  expect((await dispatcher.call(routes.listAnnouncements)).items).toEqual([]);
});

test('replies stay private, and the sender sees who has read it', async () => {
  const {driver, otherDriver, dispatcher} = await server.createFleet();
  const [maya, theo] = [
    await joinThread(driver, driver),
    await joinThread(otherDriver, otherDriver),
  ];

  const {id} = await dispatcher.call(routes.createAnnouncement, announcement());
  expect([await maya.next('message.new')]).toEqual(await maya.history());
  await maya.readTo(1);
  await maya.say('Seen it');

  expect(await theo.history()).toMatchObject([{announcementId: id, body: 'Ice on the ramp'}]);
  expect((await dispatcher.call(routes.listAnnouncements)).items).toMatchObject([
    {id, recipientCount: 2, readCount: 1},
  ]);
  expect((await dispatcher.call(routes.listRecipients, {params: {id}})).items).toMatchObject([
    {driverName: 'Theo Brandt', hasRead: false},
    {driverName: 'Maya Chen', hasRead: true},
  ]);
});

test("sent twice it lands once, and a driver's question still awaits its reply", async () => {
  const {driver, dispatcher} = await server.createFleet();
  const phone = await joinThread(driver, driver);
  await phone.say('Need a rescue');

  const sent = announcement();
  const answers = await Promise.all(
    [1, 2].map(() => dispatcher.attempt(routes.createAnnouncement, sent)),
  );

  expect(answers.map(({status}) => status).sort()).toEqual([200, 201]);
  expect(await phone.thread()).toMatchObject({lastSeq: 2, unreadCount: 1, awaitingReply: true});
  expect(
    await server.db.all(sql`select body from notifications where person_id = ${driver.id}`),
  ).toEqual([{body: 'Ice on the ramp'}]);
});

test("HR's lands in the HR threads, out of a dispatcher's and another fleet's sight", async () => {
  const {driver, dispatcher, hr} = await server.createFleet();
  const {id} = await hr.call(routes.createAnnouncement, announcement());
  expect(await (await joinThread(driver, driver, 'HR')).history()).toHaveLength(1);

  for (const outsider of [dispatcher, (await server.createFleet()).hr]) {
    expect((await outsider.call(routes.listAnnouncements)).items).toEqual([]);
    for (const route of [routes.getAnnouncement, routes.listRecipients]) {
      expect((await outsider.attempt(route, {params: {id}})).status).toBe(404);
    }
  }
});
