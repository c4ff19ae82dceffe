import {QueryClient} from '@tanstack/react-query';
import {createTestPhone, type TestPhone} from '../../../test/test-phone';
import {persistCache} from './persistence';

const meta = {persist: true};
let phone: TestPhone;

/** One run of the app. Answers what it found cached at its start, by name. */
async function run(
  visit: (client: QueryClient) => Promise<unknown> = async () => {},
  version = '1.0.0',
) {
  const client = new QueryClient();
  const stop = await persistCache(client, phone.device.storage, version);
  const found = client.getQueriesData({}).map(([key, data]) => [String(key), data]);
  await visit(client);
  await stop();
  client.clear();
  return Object.fromEntries(found);
}

function cache(client: QueryClient, name: string, data: unknown) {
  jest.advanceTimersByTime(1);
  return client.query({queryKey: [name], queryFn: () => data, meta});
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestPhone();
});

it('keeps only the queries that ask to be kept', async () => {
  await run(async client => {
    await cache(client, 'home', {route: 'CX142'});
    await client.query({queryKey: ['secret'], queryFn: () => 'key'});
  });
  expect(await run()).toEqual({home: {route: 'CX142'}});
});

it('keeps the last answer when a later fetch fails', async () => {
  await run(client => cache(client, 'home', {route: 'CX142'}));
  await run(client => cache(client, 'home', Promise.reject(new Error('Offline'))).catch(() => {}));
  expect(await run()).toEqual({home: {route: 'CX142'}});
});

it('keeps the first page of a list', async () => {
  await run(client =>
    client.infiniteQuery({
      queryKey: ['list'],
      queryFn: ({pageParam}) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (page: number) => page + 1,
      pages: 3,
      meta,
    }),
  );
  expect(await run()).toEqual({list: {pages: [1], pageParams: [1]}});
});

it('leaves out an answer too large for a row, and the oldest when the whole is too large', async () => {
  await run(client => cache(client, 'oldest', ['x'.repeat(550_000)]));
  await run(async client => {
    for (const name of ['a', 'b', 'c']) await cache(client, name, ['x'.repeat(550_000)]);
    await cache(client, 'huge', ['x'.repeat(700_000)]);
  });
  expect(Object.keys(await run()).sort()).toEqual(['a', 'b', 'c']);
});

it('starts empty in another version of the app', async () => {
  await run(client => cache(client, 'home', {route: 'CX142'}));
  expect(await run(undefined, '1.1.0')).toEqual({});
});

it('carries on when storage is full or damaged', async () => {
  await run(client => cache(client, 'home', {route: 'CX142'}));
  phone.stored.set('rows/damaged', '{"format":1,"val');
  jest.spyOn(phone.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await run(client => cache(client, 'score', {overall: 88}));
  expect(await run()).toEqual({home: {route: 'CX142'}});
});
