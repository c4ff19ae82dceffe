import {routes} from '@vanside/contract';
import {readOptions} from '@/shared/api/reads';
import {refusal} from '../../../test/scripted-server';
import {answerMe, sessionOf, startAuth} from '../../../test/sessions';
import {createTestOutbox, message, type TestOutbox} from '../../../test/test-outbox';
import {createTestPhone} from '../../../test/test-phone';

const NUMBER = '+12065550142';
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let phone: TestOutbox;
const state = () => phone.auth().store.getState();
const session = () => sessionOf(phone.auth());
const me = () => session().profile.store.getState().me;
const allStored = () => JSON.stringify([...phone.stored, ...phone.files]);

async function signInAs(id: string) {
  answerMe(phone, {id});
  phone.server.answer(routes.verifyPin, {
    accessToken: `access-${id}`,
    refreshToken: `refresh-${id}`,
    person: {id, role: 'Driver', fleetId: 'cascade'},
  });
  await phone.auth().signIn(NUMBER, '123456');
  await pass();
}

async function queueWorkOffline() {
  phone.server.setOnline(false);
  await phone.outbox().add(message('unsent', {photos: 1}));
  await session().storage.setItem('draft', 'half typed');
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createTestOutbox();
  phone.server.answer(routes.signOut, undefined);
  await pass();
});

describe('a start', () => {
  it('stays signed in with no signal', async () => {
    phone.server.setOnline(false);
    await phone.restart();
    expect(me().name).toBe('Maya Torres');
    expect(session().reach.getState().isOnline).toBe(false);
  });

  it('is signed out with an empty vault', async () => {
    const auth = await startAuth(createTestPhone({signedIn: false}));
    expect(auth.store.getState()).toEqual({status: 'signed-out'});
  });

  it('waits for a locked vault instead of signing out', async () => {
    jest.spyOn(phone.device.vault, 'read').mockRejectedValueOnce(new Error('Locked'));
    await phone.restart();
    expect(state().status).toBe('stalled');
    await phone.auth().resume();
    expect(state().status).toBe('signed-in');
  });
});

it('keeps the profile fresh, and the same object while nothing in it changes', async () => {
  const before = me();
  const announce = () => phone.server.sendFrame({type: 'changed', data: {topics: ['people']}});
  announce();
  await pass(100);
  expect(me()).toBe(before);

  answerMe(phone, {name: 'Maya Chen'});
  announce();
  await pass(100);
  expect(me().name).toBe('Maya Chen');
});

describe('signing out with no signal', () => {
  beforeEach(async () => {
    await session().queryClient.query(readOptions(session().api, routes.getMe));
    await queueWorkOffline();
    jest.spyOn(phone.device.notifier, 'clearAll');
    await phone.auth().signOut();
  });

  it('clears the cache, the profile and shown notifications, and lasts through a restart', async () => {
    await pass(60_000);
    await phone.restart();
    expect(state()).toEqual({status: 'signed-out'});
    expect(allStored()).not.toContain('Maya Torres');
    expect(phone.device.notifier.clearAll).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('tells the server when a connection returns', async () => {
    phone.server.setOnline(true);
    await phone.restart();
    expect(phone.server.requestsTo(routes.signOut)).toMatchObject([
      {body: {refreshToken: 'refresh'}},
    ]);
    expect(await phone.device.vault.read()).toBeNull();
  });

  it('hides unsent work from the next person, and sends it when its owner is back', async () => {
    phone.server.setOnline(true);
    await signInAs('andre');
    expect(phone.server.requestsTo(routes.signOut)).toHaveLength(1);
    expect([phone.items(), phone.attempts(), phone.uploads()]).toEqual([[], [], 0]);
    expect(await session().storage.getAllKeys()).toEqual([]);

    await phone.auth().signOut();
    await signInAs('maya');
    expect(phone.attempts()).toEqual(['unsent']);
    expect(phone.server.requestsTo(routes.uploadMedia)).toMatchObject([
      {authorization: 'Bearer access-maya'},
    ]);
  });
});

it('keeps the work and the refresh token of an expired sign-in', async () => {
  await queueWorkOffline();
  phone.server.answer(routes.uploadMedia, ({authorization}) =>
    authorization === 'Bearer access' ? refusal(401, 'Expired.') : {key: 'photo'},
  );
  phone.server.answer(routes.refreshTokens, refusal(401, 'Ended.'));
  phone.server.answer(routes.requestPin, {next: 'pin'});
  phone.server.setOnline(true);
  await pass();
  await phone.restart();
  expect(state()).toEqual({status: 'signed-out', because: 'expired'});

  await phone.auth().requestPin(NUMBER);
  await signInAs('maya');
  const withOldToken = [{body: {phone: NUMBER, refreshToken: 'refresh'}}];
  expect(phone.server.requestsTo(routes.requestPin)).toMatchObject(withOldToken);
  expect(phone.server.requestsTo(routes.verifyPin)).toMatchObject(withOldToken);
  expect(phone.attempts()).toEqual(['unsent']);
});

it("wipes all of a deleted account, and nobody else's work", async () => {
  await queueWorkOffline();
  await phone.auth().signOut();
  phone.server.setOnline(true);
  await signInAs('andre');
  await queueWorkOffline();

  await phone.auth().wipe('andre');
  await pass(60_000);
  expect(state()).toEqual({status: 'signed-out', because: 'deleted'});
  expect(allStored()).not.toContain('andre');
  expect(allStored()).toContain('unsent');
  expect(phone.files.size).toBe(1);
});
