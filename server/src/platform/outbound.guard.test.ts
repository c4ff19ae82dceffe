import {text} from 'node:stream/consumers';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {startListener} from '../../test/listener';
import {ForbiddenAddress, sendOutboundRequest} from './outbound';

// Every address here is a listener that the test started on loopback.
async function listen(
  respond: Parameters<typeof startListener>[0] = (_, answer) => answer.end('hi'),
) {
  const listener = await startListener(respond);
  onTestFinished(listener.stop);
  return listener;
}

const redirectTo = (location: string) =>
  listen((_, answer) => answer.writeHead(302, {location}).end());

const get = (url: string, allowedHosts: string[] = [], timeoutMs = 10_000) =>
  sendOutboundRequest({url, timeoutMs}, {allowedHosts});

afterEach(() => void vi.unstubAllEnvs());

test.each(['http://127.0.0.1', 'https://127.0.0.1', 'https://localhost'])(
  'never connects to %s',
  async origin => {
    const listener = await listen();
    await expect(get(`${origin}:${listener.port}/`)).rejects.toThrow(ForbiddenAddress);
    expect(listener.connections()).toBe(0);
  },
);

test('refuses what is not a web address', async () => {
  await expect(get('data:text/plain,hi')).rejects.toThrow(ForbiddenAddress);
  await expect(get('clips/1.mp4')).rejects.toThrow(ForbiddenAddress);
});

test('reaches a host that the operator listed, through redirects too', async () => {
  const target = await listen();
  const {status, body} = await get((await redirectTo(target.url)).url, ['127.0.0.1']);
  expect([status, await text(body)]).toEqual([200, 'hi']);
});

test.each(['http', 'https'])('checks a redirect to an unlisted %s host', async scheme => {
  const target = await listen();
  const start = await redirectTo(`${scheme}://localhost:${target.port}/`);
  await expect(get(start.url, ['127.0.0.1'])).rejects.toThrow(ForbiddenAddress);
  expect([start.connections(), target.connections()]).toEqual([1, 0]);
});

test('a hostname:port entry allows no other port of that host', async () => {
  const target = await listen();
  const start = await redirectTo(target.url);
  await expect(get(start.url, [`127.0.0.1:${start.port}`])).rejects.toThrow(ForbiddenAddress);
  expect([start.connections(), target.connections()]).toEqual([1, 0]);
});

test('posts its body as given, and follows no redirect with it', async () => {
  const target = await listen();
  const start = await redirectTo(target.url);
  const {status} = await sendOutboundRequest(
    {url: start.url, body: Buffer.from(' {} '), timeoutMs: 10_000},
    {allowedHosts: ['127.0.0.1']},
  );
  expect([status, target.connections()]).toEqual([302, 0]);
  expect(start.requests).toMatchObject([{method: 'POST', body: ' {} '}]);
});

test("ignores the environment's proxy", async () => {
  const [proxy, target] = [await listen(), await listen()];
  vi.stubEnv('http_proxy', proxy.url).stubEnv('no_proxy', '').stubEnv('NO_PROXY', '');
  await get(target.url, ['127.0.0.1']);
  expect([proxy.connections(), target.connections()]).toEqual([0, 1]);
});

test('gives up on an answer that never ends', async () => {
  const endless = await listen((_, answer) => answer.write('a start'));
  const reading = get(endless.url, ['127.0.0.1'], 300).then(({body}) => text(body));
  await expect(reading).rejects.toThrow();
});
