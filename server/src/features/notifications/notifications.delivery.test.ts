import {DAY_MS, MINUTE_MS, TOGGLED_KINDS, TOGGLE_FIELDS, routes} from '@vanside/contract';
import {afterEach, describe, expect, test} from 'vitest';
import type {Client} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {buildNotice, type TestNotice} from '../../../test/notifications';
import {createDatabase, openPool, sql} from '../../platform/db';
import {notify} from './notify';

const server = await startTestServer();

afterEach(async () => {
  server.clock.reset();
  await server.runJobs();
});

const ROUTE = {routeCode: 'CX142', station: 'DWA7 Kent', shiftStart: '09:50'};

async function registerToken(person: Client & {id: string}, pushToken = `token-${person.id}`) {
  await person.call(routes.updateMe, {body: {pushToken}});
  return pushToken;
}

async function createFleetWithToken() {
  const fleet = await server.createFleet();
  const params = {id: fleet.driver.id, date: fleet.today()};
  return {
    ...fleet,
    token: await registerToken(fleet.driver),
    assignRoute: () => fleet.dispatcher.call(routes.assignRoute, {params, body: ROUTE}),
  };
}

const commitNotices = (...notices: TestNotice[]) =>
  server.db.transaction(tx => notify(tx, notices, server.clock.now()));

const getPushes = (token: string) => server.pushes.filter(push => push.token === token);

const selectPushJobs = () =>
  server.db.all(sql`select id from graphile_worker.jobs where task_identifier = 'send-pushes'`);

async function runJobsWithOneRetry() {
  await server.runJobs();
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
}

test('the socket, the push sender and the catch-up carry the same message', async () => {
  const {driver, token, assignRoute} = await createFleetWithToken();
  const socket = await driver.connect();

  await assignRoute();
  await server.runJobs();

  const message = await socket.next('notification.new');
  expect(message).toMatchObject({kind: 'route', title: 'New route for today'});
  expect(getPushes(token)).toEqual([{...message, token}]);
  expect(await driver.call(routes.getUnreadNotifications)).toEqual({count: 1, recent: [message]});
});

test("a notification is not sent on another person's socket", async () => {
  const {driver, dispatcher} = await server.createFleet();
  const socket = await dispatcher.connect();

  await commitNotices(buildNotice(driver));

  expect(await socket.drain()).toEqual([]);
});

test('a rolled-back transaction notifies nobody', async () => {
  const {driver, token} = await createFleetWithToken();
  const socket = await driver.connect();

  const transaction = server.db.transaction(async tx => {
    await notify(tx, [buildNotice(driver)], server.clock.now());
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  await server.runJobs();

  expect(await socket.drain()).toEqual([]);
  expect(getPushes(token)).toEqual([]);
  expect(await driver.call(routes.getUnreadNotifications)).toEqual({count: 0, recent: []});
});

test('a process that exits between commit and send leaves the push to another', async () => {
  const {driver, token} = await createFleetWithToken();
  const pool = openPool(server.services.settings.databaseUrl, 2);
  const databaseWithoutPublisher = createDatabase(pool, () => undefined);

  await databaseWithoutPublisher.transaction(tx => notify(tx, [buildNotice(driver)], new Date()));
  await pool.end();
  await server.runJobs();

  expect(getPushes(token)).toHaveLength(1);
});

describe('a toggle that is off', () => {
  test.each(TOGGLED_KINDS)('silences every path for the kind %s', async kind => {
    const {driver, token} = await createFleetWithToken();
    await driver.call(routes.updateMe, {body: {[TOGGLE_FIELDS[kind]]: false}});
    const socket = await driver.connect();

    await commitNotices(buildNotice(driver, {kind}));
    await server.runJobs();

    expect(await socket.drain()).toEqual([]);
    expect(getPushes(token)).toEqual([]);
    expect(await driver.call(routes.getUnreadNotifications)).toEqual({count: 0, recent: []});
  });

  test('does not silence other kinds', async () => {
    const {driver, token} = await createFleetWithToken();
    await driver.call(routes.updateMe, {body: {notifyRoute: false}});

    await commitNotices(buildNotice(driver, {kind: 'hr'}));
    await server.runJobs();

    expect(getPushes(token)).toMatchObject([{kind: 'hr'}]);
  });

  test('does not stop the frame that updates the screen', async () => {
    const {driver, assignRoute} = await createFleetWithToken();
    await driver.call(routes.updateMe, {body: {notifyRoute: false}});
    const socket = await driver.connect();

    await assignRoute();

    expect(await socket.drain()).toEqual([{type: 'changed', data: {topics: ['assignments']}}]);
  });

  test('silences a notification that was created while it was on', async () => {
    const {driver, token, assignRoute} = await createFleetWithToken();
    await assignRoute();

    await driver.call(routes.updateMe, {body: {notifyRoute: false}});
    await server.runJobs();

    expect(getPushes(token)).toEqual([]);
    expect((await driver.call(routes.getUnreadNotifications)).recent).toEqual([]);
  });
});

describe('the push job', () => {
  test('is not enqueued for a recipient without a token', async () => {
    const {driver} = await server.createFleet();

    await commitNotices(buildNotice(driver));

    expect(await selectPushJobs()).toEqual([]);
  });

  test('sends every notification of a bulk write', async () => {
    const {driver, token} = await createFleetWithToken();

    await commitNotices(...Array.from({length: 60}, () => buildNotice(driver)));
    await server.runJobs();

    expect(getPushes(token)).toHaveLength(60);
  });

  test('retries only the messages that the relay failed', async () => {
    const {driver, otherDriver, token} = await createFleetWithToken();
    const otherToken = await registerToken(otherDriver);
    server.push.send.mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await commitNotices(buildNotice(driver), buildNotice(otherDriver));
    await runJobsWithOneRetry();

    expect(getPushes(token)).toHaveLength(1);
    expect(getPushes(otherToken)).toHaveLength(1);
  });

  test('drops a dead token', async () => {
    const {driver} = await createFleetWithToken();
    server.push.send.mockResolvedValueOnce('dead-token');

    await commitNotices(buildNotice(driver));
    await server.runJobs();

    const stored = await server.db.one(sql`select push_token from people where id = ${driver.id}`);
    expect(stored).toEqual({pushToken: null});
  });

  type Fleet = Awaited<ReturnType<typeof createFleetWithToken>>;

  test.each<[string, (fleet: Fleet) => unknown]>([
    ['the notification is read', ({driver}) => driver.call(routes.markAllNotificationsRead)],
    ['another person registers the token', fleet => registerToken(fleet.otherDriver, fleet.token)],
    ['the session expires', () => server.clock.advance(31 * DAY_MS)],
    [
      'the recipient signs out',
      ({driver}) => driver.call(routes.signOut, {body: {refreshToken: driver.refreshToken}}),
    ],
    [
      'the recipient is deactivated',
      ({dispatcher, driver}) =>
        dispatcher.call(routes.updatePerson, {params: {id: driver.id}, body: {active: false}}),
    ],
    [
      'the account is deleted',
      ({driver}) => driver.call(routes.deleteMe, {body: {confirm: 'DELETE'}}),
    ],
  ])('sends nothing after %s', async (_event, applyEvent) => {
    const fleet = await createFleetWithToken();
    await commitNotices(buildNotice(fleet.driver));

    await applyEvent(fleet);
    await server.runJobs();

    expect(getPushes(fleet.token)).toEqual([]);
  });
});
