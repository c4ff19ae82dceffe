import {readdir} from 'node:fs/promises';
import {request as createRequest} from 'node:http';
import {once} from 'node:events';
import {MEGABYTE, SECOND_MS, limits, routes} from '@vanside/contract';
import {afterEach, describe, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createSafetyFleet, fetchVideo, getEvent} from '../../../test/safety-fleet';
import {buildMp4} from '../../../test/safety';

const server = await startTestServer();

afterEach(server.clock.reset);

async function countMediaFiles() {
  const entries = await readdir(server.mediaDir, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).length;
}

async function createEventWithClip(fleetOptions = {}) {
  const fleet = await createSafetyFleet(server, fleetOptions);
  const event = await fleet.createEvent();
  const clip = buildMp4();
  expect((await fleet.uploadClip(event, clip)).status).toBe(204);
  return {...fleet, clip, event: await getEvent(fleet.driver, event)};
}

/** Without a Content-Length in `headers`, the body is chunked. */
function startUpload({link, event}, headers = {}) {
  return createRequest(`${server.url}/link/safety-events/${event.externalId}/video`, {
    method: 'PUT',
    headers: {Authorization: `Bearer ${link.key}`, ...headers},
  });
}

describe('a videoUrl', () => {
  test('serves the clip without a token', async () => {
    const {driver, event, clip} = await createEventWithClip();

    expect(await fetchVideo(driver, event)).toEqual(clip);
  });

  test('supports Range', async () => {
    const {event, clip} = await createEventWithClip();

    const response = await fetch(event.videoUrl, {headers: {Range: 'bytes=100-199'}});

    expect([response.status, response.headers.get('content-type')]).toEqual([206, 'video/mp4']);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(clip.subarray(100, 200));
  });

  test('expires at videoUrlExpiresAt, when the event gives a new one', async () => {
    const {driver, event, clip} = await createEventWithClip();

    server.clock.set(new Date(Date.parse(event.videoUrlExpiresAt) + SECOND_MS));

    expect((await fetch(event.videoUrl)).status).toBe(401);
    expect(await fetchVideo(driver, event)).toEqual(clip);
  });

  test.each(['expires', 'signature'])('is refused with an altered %s', async parameter => {
    const url = new URL((await createEventWithClip()).event.videoUrl);

    url.searchParams.set(parameter, `${url.searchParams.get(parameter)}0`);

    expect((await fetch(url)).status).toBe(401);
  });

  test('opens no other clip', async () => {
    const url = new URL((await createEventWithClip()).event.videoUrl);

    url.pathname = new URL((await createEventWithClip()).event.videoUrl).pathname;

    expect((await fetch(url)).status).toBe(401);
  });

  test('is given to neither another driver nor another fleet', async () => {
    const {event, otherDriver} = await createEventWithClip();
    const otherFleet = await server.createFleet();
    const key = new URL(event.videoUrl).pathname.split('/').at(-1);

    for (const caller of [otherDriver, otherFleet.dispatcher]) {
      expect((await caller.attempt(routes.getSafetyEvent, {params: event})).status).toBe(404);
      expect((await caller.attempt(routes.getMedia, {params: {key}})).status).toBe(404);
      expect(
        (await caller.call(routes.listSafetyEvents, {query: {driverId: event.driverId}})).items,
      ).toEqual([]);
    }
  });

  test('is not sent to a fleet without the camera integration, although its clip is stored', async () => {
    const {event, listEvents} = await createEventWithClip({cameraIntegration: false});

    expect([event, ...(await listEvents())]).toMatchObject([{videoUrl: null}, {videoUrl: null}]);
  });
});

describe('an upload', () => {
  test('replaces the previous clip and removes its file', async () => {
    const {driver, event, uploadClip} = await createEventWithClip();
    const fileCount = await countMediaFiles();
    const replacement = buildMp4();

    await uploadClip(event, replacement);
    await server.runJobs();

    expect(await fetchVideo(driver, event)).toEqual(replacement);
    expect(await countMediaFiles()).toBe(fileCount);
  });

  test("to another fleet's event is refused", async () => {
    const {event} = await createEventWithClip();
    const otherFleet = await createSafetyFleet(server);

    expect((await otherFleet.uploadClip(event)).status).toBe(404);
  });

  test.each([
    ['an empty body', ''],
    ['a large web page', '<html>Sign in to watch</html>'.repeat(100_000)],
    ['a HEIC photo', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(200, '\0')],
  ])('of %s is refused, and changes nothing on disk', async (_name, content) => {
    const {driver, event, clip, uploadClip} = await createEventWithClip();
    const fileCount = await countMediaFiles();

    expect((await uploadClip(event, content)).status).toBe(415);

    expect(await countMediaFiles()).toBe(fileCount);
    expect(await fetchVideo(driver, event)).toEqual(clip);
  });

  test('at the size limit is accepted', async () => {
    const upload = startUpload(await createEventWithClip());
    const chunk = buildMp4(MEGABYTE);

    for (let byteCount = 0; byteCount < limits.clipBytes; byteCount += MEGABYTE)
      upload.write(chunk);
    const [response] = await once(upload.end(), 'response');

    expect(response.resume().statusCode).toBe(204);
  });

  test('with a Content-Length over the limit is refused before its body is sent', async () => {
    const upload = startUpload(await createEventWithClip(), {
      'Content-Length': limits.clipBytes + 1,
    });

    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });

  test('that is chunked past the limit is refused, and leaves nothing on disk', async () => {
    const upload = startUpload(await createEventWithClip());
    const fileCount = await countMediaFiles();
    const chunk = buildMp4(MEGABYTE);

    for (let byteCount = 0; byteCount <= limits.clipBytes; byteCount += MEGABYTE)
      upload.write(chunk);
    const [response] = await once(upload.end(), 'response');

    expect(response.resume().statusCode).toBe(413);
    expect(await countMediaFiles()).toBe(fileCount);
  });

  test('that is aborted leaves nothing on disk', async () => {
    const upload = startUpload(await createEventWithClip());
    const fileCount = await countMediaFiles();
    upload.write(buildMp4());
    await expect.poll(countMediaFiles, {timeout: 10_000}).toBe(fileCount + 1);

    await once(upload.destroy(), 'error');

    await expect.poll(countMediaFiles, {timeout: 10_000}).toBe(fileCount);
  });
});
