import {DAY_MS, MINUTE_MS, SOCKET_SIGNED_OUT, routes} from '@vanside/contract';
import {beforeEach, expect, test} from 'vitest';
import {createClient} from '../../../test/client';
import {startTestServer} from '../../../test/harness';
import {sql} from '../../platform/db';

const server = await startTestServer();
const peer = await server.startPeer();
const fleet = await server.createFleet();

let driver;
beforeEach(async () => {
  driver = await fleet.add({name: 'Ana Ruiz', role: 'Driver'});
});

const refresh = ({refreshToken}) =>
  server.anonymous.attempt(routes.refreshTokens, {body: {refreshToken}});
const signOut = ({refreshToken}) =>
  server.anonymous.attempt(routes.signOut, {body: {refreshToken}});
const statusWith = async ({accessToken}, url = server.url) =>
  (await createClient(url, accessToken).attempt(routes.getMe)).status;
const pushTokenOf = async ({id}) =>
  (await server.db.one(sql`select push_token from people where id = ${id}`)).pushToken;

test('an access token lasts 15 minutes', async () => {
  server.clock.advance(14 * MINUTE_MS);
  expect(await statusWith(driver)).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect(await statusWith(driver)).toBe(401);
  expect(await statusWith((await refresh(driver)).body)).toBe(200);
});

test('a sign-in lasts 30 days, however often it is refreshed', async () => {
  server.clock.advance(30 * DAY_MS - 5 * MINUTE_MS);
  const {body: last} = await refresh(driver);
  server.clock.advance(5 * MINUTE_MS);
  expect([await statusWith(last), (await refresh(last)).status]).toEqual([401, 401]);
});

test('a refresh whose reply was lost can be repeated', async () => {
  await refresh(driver);
  const {body: second} = await refresh(driver);
  expect(await statusWith(second)).toBe(200);
  expect((await refresh(second)).status).toBe(200);
});

test.each([
  ['access', statusWith],
  ['refresh', refresh],
])("reuse after the successor's %s token was used ends the sign-in", async (_kind, use) => {
  const {body: successor} = await refresh(driver);
  await use(successor);

  expect((await refresh(driver)).status).toBe(401);
  expect([await statusWith(successor), (await refresh(successor)).status]).toEqual([401, 401]);
});

test("signing out acts at once on every process, and spares the person's other phone", async () => {
  const otherPhone = await server.signIn(driver);
  const [here, there, spared] = await Promise.all([
    driver.connect(),
    driver.connect(peer.url),
    otherPhone.connect(),
  ]);

  expect((await signOut(driver)).status).toBe(204);

  expect([
    await statusWith(driver, peer.url),
    await statusWith(driver),
    await statusWith(otherPhone),
  ]).toEqual([401, 401, 200]);
  expect(await Promise.all([here.closed, there.closed])).toEqual([
    SOCKET_SIGNED_OUT,
    SOCKET_SIGNED_OUT,
  ]);
  expect(await spared.drain()).toEqual([]);
  await expect(driver.connect()).rejects.toThrow('401');
});

test('a push token belongs to one person, and goes with the sign-in that registered it', async () => {
  const next = await fleet.add({name: 'Jon Weiss', role: 'Driver'});
  await driver.call(routes.updateMe, {body: {pushToken: 'shared-phone'}});
  await next.call(routes.updateMe, {body: {pushToken: 'shared-phone'}});
  expect(await pushTokenOf(driver)).toBeNull();

  await signOut(driver);
  await signOut(await server.signIn(next));
  expect(await pushTokenOf(next)).toBe('shared-phone');
  await signOut(next);
  expect(await pushTokenOf(next)).toBeNull();
});
