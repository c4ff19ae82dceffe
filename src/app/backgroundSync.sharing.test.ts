import {routes} from '@vanside/contract';
import type {Feature} from '@/shared/navigation';
import {refusal} from '../../test/scripted-server';
import {answerMe, sessionOf} from '../../test/sessions';
import {message} from '../../test/test-outbox';
import {createTestPhone} from '../../test/test-phone';
import {runBackgroundSync} from './backgroundSync';
import {sharedAuthOf} from './sharedAuth';

const mockDeliver = jest.fn(async () => {});
const mockSync = jest.fn(async () => {});

jest.mock('./features', () => {
  const feature: Feature = {
    couriers: {message: {describe: () => ({title: '', summary: ''}), deliver: () => mockDeliver()}},
    syncInBackground: () => mockSync(),
  };
  return {features: [feature], gather: () => feature.couriers};
});

/** A mounted app with a photo queued, on a phone whose access token has since expired. */
async function setUp() {
  const phone = createTestPhone();
  const {server, device} = phone;
  answerMe(phone);
  server.answer(routes.refreshTokens, {accessToken: 'renewed', refreshToken: 'renewed'});
  server.answer(routes.uploadMedia, ({authorization}) =>
    authorization === 'Bearer renewed' ? {key: 'photo'} : refusal(401, 'Expired.'),
  );
  const app = sharedAuthOf(device);
  await app.hold();
  server.setOnline(false);
  await sessionOf(app.auth).outbox.add(message('queued', {photos: 1}));
  return {app, server, device};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('sends queued work with the app closed, and leaves nothing running', async () => {
  const {app, server, device} = await setUp();
  await app.release();
  server.setOnline(true);
  await runBackgroundSync(device);

  expect(mockDeliver).toHaveBeenCalledTimes(1);
  expect(mockSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(jest.getTimerCount()).toBe(0);
});

it("shares the open app's tokens and outbox, and leaves it signed in", async () => {
  const {app, server, device} = await setUp();
  const session = sessionOf(app.auth);
  server.setOnline(true);
  await Promise.all([runBackgroundSync(device), runBackgroundSync(device)]);

  expect(server.requestsTo(routes.refreshTokens)).toHaveLength(1);
  expect(mockDeliver).toHaveBeenCalledTimes(1);
  expect(sessionOf(app.auth)).toBe(session);
});
