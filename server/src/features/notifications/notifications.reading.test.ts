import {randomUUID} from 'node:crypto';
import {ALERT_TTL_MS, DAY_MS, SECOND_MS, routes} from '@vanside/contract';
import {afterEach, describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {buildNotice, type TestNotice} from '../../../test/notifications';
import {only, staffAnd} from '../../platform/live';
import {deleteExpiredNotificationsJob} from './jobs';
import {notify} from './notify';
import {markSubjectRead} from './read-state';

const server = await startTestServer();
afterEach(() => server.clock.reset());

type Person = Client & {id: string};

/** Creates a notification one second after the previous one, and returns its id. */
async function createNotification(person: Person, overrides: Partial<TestNotice> = {}) {
  server.clock.advance(SECOND_MS);
  await notify(server.db, [buildNotice(person, overrides)], server.clock.now());
  const {items} = await person.call(routes.listNotifications, {query: {limit: 1}});
  return items[0]?.id ?? '';
}

async function listIds(person: Person, query: {unreadOnly?: boolean} = {}) {
  return (await person.call(routes.listNotifications, {query})).items.map(({id}) => id);
}

const listUnreadIds = (person: Person) => listIds(person, {unreadOnly: true});

async function listCatchUpIds(person: Person) {
  return (await person.call(routes.getUnreadNotifications)).recent.map(({id}) => id);
}

const markRead = (person: Person, id: string) =>
  person.call(routes.markNotificationRead, {params: {id}});

describe('the list', () => {
  test("has only the caller's notifications, newest first", async () => {
    const {driver, otherDriver} = await server.createFleet();
    const olderId = await createNotification(driver);
    await createNotification(otherDriver);
    const newerId = await createNotification(driver);

    expect(await listIds(driver)).toEqual([newerId, olderId]);
  });

  test('drops notifications after 30 days', async () => {
    const {driver} = await server.createFleet();
    await createNotification(driver);
    server.clock.advance(SECOND_MS);
    const thirtyDaysLater = new Date(server.clock.now().getTime() + 30 * DAY_MS);
    const newerId = await createNotification(driver);

    await deleteExpiredNotificationsJob.run(
      null,
      {...server.services, clock: () => thirtyDaysLater},
      {number: 1, isLast: true},
    );

    expect(await listIds(driver)).toEqual([newerId]);
  });
});

describe('marking as read', () => {
  test('one notification leaves the others unread', async () => {
    const {driver} = await server.createFleet();
    const unreadId = await createNotification(driver);

    await markRead(driver, await createNotification(driver));

    expect(await listUnreadIds(driver)).toEqual([unreadId]);
  });

  test("is announced to the person's phones", async () => {
    const {driver} = await server.createFleet();
    const id = await createNotification(driver);
    const socket = await driver.connect();

    await markRead(driver, id);

    expect(await socket.next('notification.read')).toEqual({ids: [id]});
  });

  test("another person's notification responds with 404", async () => {
    const {driver, dispatcher} = await server.createFleet();
    const params = {id: await createNotification(driver)};

    const {status} = await dispatcher.attempt(routes.markNotificationRead, {params});

    expect(status).toBe(404);
  });

  test('all notifications affects only the caller', async () => {
    const {driver, otherDriver} = await server.createFleet();
    await createNotification(driver);
    const otherId = await createNotification(otherDriver);

    await driver.call(routes.markAllNotificationsRead);

    expect(await listUnreadIds(driver)).toEqual([]);
    expect(await listUnreadIds(otherDriver)).toEqual([otherId]);
  });

  test('a subject leaves other subjects unread', async () => {
    const {driver} = await server.createFleet();
    const thread = {subject: 'thread', subjectId: randomUUID()} as const;
    await createNotification(driver, thread);
    const otherId = await createNotification(driver, {...thread, subjectId: randomUUID()});

    await markSubjectRead(server.db, only(driver.id), thread, server.clock.now());

    expect(await listUnreadIds(driver)).toEqual([otherId]);
  });

  test('a subject affects only the audience', async () => {
    const fleet = await server.createFleet();
    const thread = {subject: 'thread', subjectId: randomUUID()} as const;
    await createNotification(fleet.dispatcher, thread);
    const driverNotificationId = await createNotification(fleet.driver, thread);

    await markSubjectRead(server.db, staffAnd(fleet.id), thread, server.clock.now());

    expect(await listUnreadIds(fleet.dispatcher)).toEqual([]);
    expect(await listUnreadIds(fleet.driver)).toEqual([driverNotificationId]);
  });
});

describe('the catch-up', () => {
  test('has the unread notifications, oldest first', async () => {
    const {driver} = await server.createFleet();
    const olderId = await createNotification(driver);
    await markRead(driver, await createNotification(driver));
    const newerId = await createNotification(driver);

    expect(await listCatchUpIds(driver)).toEqual([olderId, newerId]);
  });

  test('only counts a notification that predates the session', async () => {
    const {driver} = await server.createFleet();
    await createNotification(driver);
    server.clock.advance(SECOND_MS);

    const newSession = await server.signIn(driver);

    expect(await newSession.call(routes.getUnreadNotifications)).toEqual({count: 1, recent: []});
  });

  test('omits a notification older than ALERT_TTL_MS', async () => {
    const {driver} = await server.createFleet();
    await createNotification(driver);
    server.clock.advance(ALERT_TTL_MS + SECOND_MS);
    const body = {refreshToken: driver.refreshToken};
    const {accessToken} = await server.anonymous.call(routes.refreshTokens, {body});

    const {recent} = await server.withToken(accessToken).call(routes.getUnreadNotifications);

    expect(recent).toEqual([]);
  });

  test('omits the 21st newest notification even after a newer one is read', async () => {
    const {driver} = await server.createFleet();
    await createNotification(driver);
    const expectedIds = [];
    for (let index = 0; index < 19; index++) expectedIds.push(await createNotification(driver));

    await markRead(driver, await createNotification(driver));

    expect(await listCatchUpIds(driver)).toEqual(expectedIds);
  });
});
