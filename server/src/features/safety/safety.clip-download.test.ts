import type {ServerResponse} from 'node:http';
import {DAY_MS, MEGABYTE, limits} from '@vanside/contract';
import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {startListener} from '../../../test/listener';
import {createSafetyFleet, fetchVideo, getEvent} from '../../../test/safety-fleet';
import {buildMp4} from '../../../test/safety';
import {sql} from '../../platform/db';

// Every clipUrl in this file points at a loopback listener that its own test starts.
const server = await startTestServer({allowedHosts: ['127.0.0.1']});
const clip = buildMp4();

// The harness prints each failed attempt, and these tests cause them on purpose.
beforeEach(() => void vi.spyOn(console, 'error').mockReturnValue());
afterEach(() => {
  server.clock.reset();
  vi.restoreAllMocks();
});

type Responder = (response: ServerResponse) => void;
const sendClip: Responder = response => response.end(clip);
const sendServerError: Responder = response => response.writeHead(500).end();

/** Answers successive requests with `responders`, repeating the last one. */
async function startProvider(...responders: Responder[]) {
  const provider = await startListener((_request, response) => {
    const respond = responders[provider.requests.length - 1] ?? responders.at(-1);
    respond(response);
  });
  onTestFinished(provider.stop);
  return provider;
}

async function createPendingEvent(clipUrl: string) {
  const fleet = await createSafetyFleet(server);
  return {...fleet, event: await fleet.createEvent({clipUrl})};
}

/** Skips the backoff between attempts until the download has succeeded or been abandoned. */
async function runAllAttempts(event: {id: string}) {
  server.clock.advance(DAY_MS);
  await vi.waitUntil(
    async () => {
      await server.runJobs();
      return server.db.first(
        sql`select from safety_events where id = ${event.id} and clip_url is null`,
      );
    },
    {timeout: 20_000, interval: 5},
  );
  server.clock.reset();
}

test('a late clipUrl attaches to the existing event', async () => {
  const provider = await startProvider(sendClip);
  const fleet = await createSafetyFleet(server);
  const event = await fleet.createEvent();

  await fleet.createEvent({externalId: event.externalId, clipUrl: provider.url});
  expect(await getEvent(fleet.driver, event)).toMatchObject({isClipPending: true, videoUrl: null});
  await server.runJobs();

  expect(await fetchVideo(fleet.driver, event)).toEqual(clip);
});

test('a stored clip is not downloaded again', async () => {
  const provider = await startProvider(sendClip);
  const {event, createEvent} = await createPendingEvent(`${provider.url}/?token=1`);
  await server.runJobs();

  await createEvent({externalId: event.externalId, clipUrl: `${provider.url}/?token=2`});
  await server.runJobs();

  expect(provider.requests).toHaveLength(1);
});

test('a clip that is uploaded during the download takes precedence', async () => {
  const uploadedClip = buildMp4();
  const provider = await startProvider(async response => {
    await fleet.uploadClip(fleet.event, uploadedClip);
    sendClip(response);
  });
  const fleet = await createPendingEvent(provider.url);

  await server.runJobs();

  expect(await fetchVideo(fleet.driver, fleet.event)).toEqual(uploadedClip);
});

test.each<[string, Responder]>([
  ['an HTTP 500', sendServerError],
  ['a truncated body', response => response.write(clip.subarray(0, 500), () => response.destroy())],
])('the download is retried after %s', async (_name, sendFailure) => {
  const provider = await startProvider(sendFailure, sendClip);
  const {driver, event} = await createPendingEvent(provider.url);

  await runAllAttempts(event);

  expect(provider.requests).toHaveLength(2);
  expect(await fetchVideo(driver, event)).toEqual(clip);
});

test('a download that stalls mid-body times out and is retried', async () => {
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  const fileWrite = vi.spyOn(server.services.files, 'write');
  const provider = await startProvider(response => response.write(clip), sendClip);
  const {driver, event} = await createPendingEvent(provider.url);

  const firstAttempt = server.runJobs();
  await vi.waitFor(() => expect(fileWrite).toHaveBeenCalled(), {timeout: 10_000});
  timeout.abort();
  await firstAttempt;
  await runAllAttempts(event);

  expect(provider.requests).toHaveLength(2);
  expect(await fetchVideo(driver, event)).toEqual(clip);
});

test('after ten failed attempts, staff see the reason and the driver does not', async () => {
  const provider = await startProvider(sendServerError);
  const {dispatcher, driver, event} = await createPendingEvent(provider.url);

  await runAllAttempts(event);

  expect(provider.requests).toHaveLength(10);
  expect((await getEvent(dispatcher, event)).clipError).toContain('500');
  expect(await getEvent(driver, event)).toMatchObject({isClipPending: false, clipError: null});
});

const sendOversizedClip: Responder = response => {
  const chunk = buildMp4(MEGABYTE);
  for (let byteCount = 0; byteCount <= limits.clipBytes; byteCount += MEGABYTE)
    response.write(chunk);
  response.end();
};

test.each<[string, Responder, string]>([
  ['a web page', response => response.end('<html>Sign in</html>'), 'A clip must be an MP4 video.'],
  ['an oversized clip', sendOversizedClip, 'A clip can be at most 200 MB.'],
])('%s fails without a retry', async (_name, respond, clipError) => {
  const provider = await startProvider(respond);
  const {dispatcher, event} = await createPendingEvent(provider.url);

  await server.runJobs();

  expect(await getEvent(dispatcher, event)).toMatchObject({
    videoUrl: null,
    isClipPending: false,
    clipError,
  });
});

test('a private host that is not in allowedHosts receives no connection', async () => {
  const provider = await startProvider(sendClip);
  const {dispatcher, event} = await createPendingEvent(`https://127.0.0.1:${provider.port}/`);
  vi.spyOn(server.services.settings, 'allowedHosts', 'get').mockReturnValue([]);

  await server.runJobs();

  expect(provider.connections()).toBe(0);
  expect((await getEvent(dispatcher, event)).clipError).toContain('public https');
});
