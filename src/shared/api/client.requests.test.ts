import {routes} from '@vanside/contract';
import {refusal} from '../../../test/scripted-server';
import {heldBack, testMe} from '../../../test/sessions';
import {createTestPhone} from '../../../test/test-phone';
import {createApi} from './client';

const RENEWED = {accessToken: 'access-2', refreshToken: 'refresh-2'};
const EXPIRED = refusal(401, 'Sign in again.');

function setUp() {
  const {device, server} = createTestPhone();
  const listeners = {onEnded: jest.fn(), onWritten: jest.fn()};
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};
  return {device, server, api: createApi({device, tokens, ...listeners}), ...listeners};
}

describe('a call', () => {
  it('fills in the path, the query and the token', async () => {
    const {api, server} = setUp();
    server.answer(routes.getMedia, undefined);
    await api.call(routes.getMedia, {params: {key: 'a b'}, query: {size: 'thumb'}});
    expect(server.requestsTo(routes.getMedia)).toMatchObject([
      {path: '/media/a%20b', query: {size: 'thumb'}, authorization: 'Bearer access'},
    ]);
  });

  it("fails with the server's words and whole answer", async () => {
    const {api, server} = setUp();
    server.answer(routes.getMe, refusal(409, 'Already done.', {inspection: {id: 'first'}}));
    await expect(api.call(routes.getMe)).rejects.toMatchObject({
      status: 409,
      message: 'Already done.',
      body: {inspection: {id: 'first'}},
      isTemporary: false,
    });
  });

  it('fails as unreachable with no connection', async () => {
    const {api, server} = setUp();
    server.setOnline(false);
    await expect(api.call(routes.getMe)).rejects.toMatchObject({
      isUnreachable: true,
      isTemporary: true,
    });
  });

  it('reports the topics of a write only when it succeeds', async () => {
    const {api, server, onWritten} = setUp();
    server.answer(routes.getMe, testMe());
    await api.call(routes.getMe);
    await expect(api.call(routes.updateMe, {body: {}})).rejects.toBeDefined();
    expect(onWritten).not.toHaveBeenCalled();

    server.answer(routes.updateMe, testMe());
    await api.call(routes.updateMe, {body: {}});
    expect(onWritten.mock.calls).toEqual([[routes.updateMe.topics]]);
  });
});

describe('an expired access token', () => {
  function setUpExpired() {
    const parts = setUp();
    parts.server.answer(routes.getMe, ({authorization}) =>
      authorization === 'Bearer access-2' ? testMe() : EXPIRED,
    );
    parts.server.answer(routes.refreshTokens, RENEWED);
    return parts;
  }

  it('is renewed once for simultaneous calls, and stored', async () => {
    const {api, server, device} = setUpExpired();
    await Promise.all([1, 2, 3].map(() => api.call(routes.getMe)));
    expect(server.requestsTo(routes.refreshTokens)).toMatchObject([
      {body: {refreshToken: 'refresh'}},
    ]);
    expect(await device.vault.read()).toEqual(RENEWED);
  });

  it('is not renewed again for a refusal that arrives late', async () => {
    const {api, server} = setUpExpired();
    const late = heldBack<typeof EXPIRED>();
    server.answer(routes.updateMe, ({authorization}) =>
      authorization === 'Bearer access' ? late.promise : testMe(),
    );
    const slowCall = api.call(routes.updateMe, {body: {}});
    await api.call(routes.getMe);
    late.release(EXPIRED);
    await slowCall;
    expect(server.requestsTo(routes.refreshTokens)).toHaveLength(1);
  });

  it.each([400, 429, 503])('outlives a %i from the refresh', async status => {
    const {api, server, onEnded} = setUpExpired();
    server.answer(routes.refreshTokens, refusal(status, 'Not now.'));
    await expect(api.call(routes.getMe)).rejects.toMatchObject({isTemporary: true});

    server.answer(routes.refreshTokens, RENEWED);
    await expect(api.call(routes.getMe)).resolves.toMatchObject({id: 'maya'});
    expect(onEnded).not.toHaveBeenCalled();
  });

  it('ends the sign-in on a 401 from the refresh', async () => {
    const {api, server, onEnded} = setUpExpired();
    server.answer(routes.refreshTokens, EXPIRED);
    await expect(api.call(routes.getMe)).rejects.toMatchObject({status: 401});
    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  it('never uses a pair that the vault could not store', async () => {
    const {api, device} = setUpExpired();
    jest.spyOn(device.vault, 'write').mockRejectedValueOnce(new Error('Locked'));
    await expect(api.call(routes.getMe)).rejects.toMatchObject({isTemporary: true});
    expect(api.accessToken()).toBe('access');
  });

  it('leaves the vault alone when the new pair arrives after a sign-out', async () => {
    const {api, server, device} = setUpExpired();
    server.answer(routes.refreshTokens, async () => {
      api.close();
      await device.vault.clear();
      return RENEWED;
    });
    await expect(api.call(routes.getMe)).rejects.toMatchObject({isUnreachable: true});
    expect(await device.vault.read()).toBeNull();
  });
});
