import {DAY_MS, HOUR_MS, MINUTE_MS, routes} from '@vanside/contract';
import {beforeEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {unusedPhone} from '../../../test/people';
import {sql} from '../../platform/db';
import {clearSignInLock} from './queries';

const server = await startTestServer({trustedProxies: ['loopback']});
const fleet = await server.createFleet();
const {clock, db} = server;

let driver;
beforeEach(async () => {
  clock.advance(2 * HOUR_MS);
  driver = await fleet.add({name: 'Ana Ruiz', role: 'Driver'});
});

const buildProxyHeaders = (address = '198.51.100.1') => ({
  'X-Forwarded-For': address,
  'X-Forwarded-Proto': 'https',
});
const requestChallenge = (phone, {address = undefined, refreshToken = undefined} = {}) =>
  server.anonymous.attempt(routes.requestPin, {
    body: {phone, refreshToken},
    headers: buildProxyHeaders(address),
  });
const verify = (phone, pin, refreshToken?) =>
  server.anonymous.attempt(routes.verifyPin, {
    body: {phone, pin, refreshToken},
    headers: buildProxyHeaders(),
  });
const textsTo = phone => server.texts.filter(text => text.phone === phone);
const wrongFor = pin => (pin === '000000' ? '000001' : '000000');

async function receivePin(phone, refreshToken?) {
  const before = textsTo(phone).length;
  await requestChallenge(phone, {refreshToken});
  await expect.poll(() => textsTo(phone).length).toBe(before + 1);
  return textsTo(phone).at(-1).text.match(/\d{6}/)[0];
}

async function fail(phone, pin, times) {
  const answers = [];
  for (let count = 0; count < times; count++) {
    const {status, body} = await verify(phone, wrongFor(pin));
    answers.push({status, body});
  }
  return answers;
}

async function lockOut(phone) {
  for (let code = 0; code < 4; code++) {
    await fail(phone, await receivePin(phone), 5);
    clock.advance(MINUTE_MS);
  }
}

test('a texted PIN signs a person in, once', async () => {
  const pin = await receivePin(driver.phone);
  const {body} = await verify(driver.phone, pin);

  expect(body.person).toEqual({id: driver.id, role: 'Driver', fleetId: fleet.id});
  const me = await server
    .withToken(body.accessToken)
    .attempt(routes.getMe, {headers: buildProxyHeaders()});
  expect(me.body.name).toBe('Ana Ruiz');
  expect((await verify(driver.phone, pin)).status).toBe(401);
});

test('unknown and inactive numbers get the same refusal and no text', async () => {
  await db.run(sql`update people set active = false where id = ${driver.id}`);
  for (const phone of [unusedPhone(), driver.phone]) {
    const {status, body} = await requestChallenge(phone);
    expect([status, body]).toEqual([202, {next: 'refused'}]);
    expect(textsTo(phone)).toEqual([]);
  }
});

test('a PIN is no good once its holder is deactivated', async () => {
  const pin = await receivePin(driver.phone);
  await db.run(sql`update people set active = false where id = ${driver.id}`);
  expect((await verify(driver.phone, pin)).status).toBe(401);
});

test('wrong PINs count down, the fifth is a 429, and then even the right one fails', async () => {
  const pin = await receivePin(driver.phone);
  const answers = await fail(driver.phone, pin, 5);

  expect(answers.map(({status, body}) => `${status} ${body.attemptsLeft}`)).toEqual([
    '401 4',
    '401 3',
    '401 2',
    '401 1',
    '429 0',
  ]);
  expect((await verify(driver.phone, pin)).status).toBe(429);
  clock.advance(MINUTE_MS);
  expect((await verify(driver.phone, await receivePin(driver.phone))).status).toBe(200);
});

test('guesses made at once get five tries between them', async () => {
  const pin = await receivePin(driver.phone);
  const answers = await Promise.all(
    Array.from({length: 20}, () => verify(driver.phone, wrongFor(pin))),
  );
  expect(answers.filter(({status}) => status === 401)).toHaveLength(4);
});

test('verifying treats a number with no account exactly like one that has', async () => {
  const stranger = unusedPhone();
  expect(await fail(stranger, '', 1)).toEqual(await fail(driver.phone, '', 1));
  await requestChallenge(stranger);
  const pin = await receivePin(driver.phone);
  expect(await fail(stranger, pin, 6)).toEqual(await fail(driver.phone, pin, 6));
});

test('a PIN expires after five minutes', async () => {
  const pin = await receivePin(driver.phone);
  clock.advance(5 * MINUTE_MS);
  expect((await verify(driver.phone, pin)).body.error.code).toBe('pin_expired');
});

test('a second code must wait a minute, unless the first was used', async () => {
  const pin = await receivePin(driver.phone);
  const {body} = await requestChallenge(driver.phone);
  expect(body).toMatchObject({next: 'pin', codeSent: false});
  expect(body.resendInSeconds).toBeGreaterThan(0);

  expect((await verify(driver.phone, pin)).status).toBe(200);
  expect((await requestChallenge(driver.phone)).body).toEqual({
    next: 'pin',
    codeSent: true,
    resendInSeconds: 60,
  });
});

test('a number gets at most five unused codes an hour, and is told how long to wait', async () => {
  for (let code = 0; code < 5; code++) {
    await receivePin(driver.phone);
    clock.advance(MINUTE_MS);
  }
  const {body} = await requestChallenge(driver.phone);
  expect(body.codeSent).toBe(false);
  expect(body.resendInSeconds).toBeGreaterThan(50 * 60);

  clock.advance(body.resendInSeconds * 1000);
  expect((await requestChallenge(driver.phone)).body.codeSent).toBe(true);
});

test('twenty failures in a day lock a number for an hour at a time', async () => {
  await lockOut(driver.phone);
  expect((await requestChallenge(driver.phone)).body.codeSent).toBe(false);

  clock.advance(HOUR_MS);
  const pin = await receivePin(driver.phone);
  await fail(driver.phone, pin, 1);
  expect((await verify(driver.phone, pin)).body.error.code).toBe('locked');

  await clearSignInLock(db, server.services.settings.secret, driver.phone);
  expect((await verify(driver.phone, await receivePin(driver.phone))).status).toBe(200);
});

test("a phone with its expired refresh token gets past a stranger's lock, and nobody else does", async () => {
  clock.advance(31 * DAY_MS);
  await lockOut(driver.phone);

  expect(
    (await requestChallenge(driver.phone, {refreshToken: fleet.driver.refreshToken})).body.codeSent,
  ).toBe(false);
  const pin = await receivePin(driver.phone, driver.refreshToken);
  expect((await verify(driver.phone, pin, driver.refreshToken)).status).toBe(200);
});

test('refusals are rationed to 20 an address and 200 in all, and real numbers still sign in', async () => {
  const probe = async address => (await requestChallenge(unusedPhone(), {address})).body;
  const probeTwenty = address => Promise.all(Array.from({length: 20}, () => probe(address)));

  expect(await probeTwenty('203.0.113.0')).toEqual(Array(20).fill({next: 'refused'}));
  expect(await probe('203.0.113.0')).toEqual(
    (await requestChallenge(driver.phone, {address: '203.0.113.0'})).body,
  );
  await expect.poll(() => textsTo(driver.phone)).toHaveLength(1);

  for (let host = 1; host < 10; host++) {
    expect(await probeTwenty(`203.0.113.${host}`)).toEqual(Array(20).fill({next: 'refused'}));
  }
  expect((await probe('203.0.113.99')).next).toBe('pin');
  clock.advance(HOUR_MS);
  expect((await probe('203.0.113.0')).next).toBe('refused');
});

test('the reply does not wait for the text', async () => {
  server.sms.send.mockImplementationOnce(() => new Promise(() => undefined));
  expect((await requestChallenge(driver.phone)).status).toBe(202);
});

test('PINs and tokens reach neither the database nor the log, nor phone numbers the log', async () => {
  server.sms.send.mockRejectedValueOnce(new Error(`No route to ${driver.phone}`));
  await requestChallenge(driver.phone);
  clock.advance(MINUTE_MS);
  const pin = await receivePin(driver.phone);
  const stored = async () =>
    JSON.stringify([
      await db.all(sql`select * from pin_allowances`),
      await db.all(sql`select * from token_pairs`),
    ]);
  expect(await stored()).not.toContain(`"${pin}"`);
  const {accessToken, refreshToken} = (await verify(driver.phone, pin)).body;

  expect(server.logLines.join()).toContain('a sign-in code was not sent');
  for (const secret of [accessToken, refreshToken, driver.phone.slice(2), `${pin} is`]) {
    expect((await stored()) + server.logLines.join()).not.toContain(secret);
  }
});
