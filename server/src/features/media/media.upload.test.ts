import {readdir, rename, rm, writeFile} from 'node:fs/promises';
import {DAY_MS, limits, routes} from '@vanside/contract';
import sharp from 'sharp';
import {afterEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {plainPhoto} from '../../../test/pictures';
import {enqueue} from '../../platform/jobs';
import {attachMedia} from './queries';
import {deleteUnattachedMediaJob} from './storage';

const server = await startTestServer();
const {driver, otherDriver, dispatcher, hr} = await server.createFleet();
const rival = await server.createFleet();

const upload = content => driver.attempt(routes.uploadMedia, {file: {name: 'a.jpg', content}});
const read = (person, key, size?) =>
  person.attempt(routes.getMedia, {params: {key}, query: {size}});
const statusesFor = key =>
  Promise.all(
    [driver, otherDriver, dispatcher, hr, rival.hr].map(
      async person => (await read(person, key)).status,
    ),
  );

afterEach(server.clock.reset);

test('a photo is turned upright, bounded, stripped of metadata and given a thumbnail', async () => {
  const sideways = await sharp(await plainPhoto(3000, 1500))
    .withExif({IFD0: {Artist: 'Maya Chen'}})
    .withMetadata({orientation: 6})
    .toBuffer();
  const key = await driver.uploadPhoto(sideways);

  const full = await sharp((await read(driver, key)).bytes).metadata();
  expect(full).toMatchObject({width: 1024, height: 2048, format: 'jpeg'});
  expect(full.exif).toBeUndefined();
  expect(await sharp((await read(driver, key, 'thumb')).bytes).metadata()).toMatchObject({
    height: 480,
  });
});

test('the type is judged by content, not by name', async () => {
  const cutShort = (await plainPhoto(800, 800)).subarray(0, 900);
  for (const content of [
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'plain words',
    '',
    cutShort,
  ]) {
    expect((await upload(content)).status).toBe(415);
  }
});

test('the size limit holds from both sides, and the refusal names it', async () => {
  const paddedTo = async bytes => Buffer.concat([await plainPhoto()], bytes);
  expect((await upload(await paddedTo(limits.photoBytes))).status).toBe(201);
  const refused = await upload(await paddedTo(limits.photoBytes + 1));
  expect([refused.status, refused.body.error.message]).toEqual([
    413,
    'A photo can be at most 15 MB.',
  ]);
});

test('the pixel limit holds from both sides, and the refusal names it', async () => {
  expect((await upload(await plainPhoto(8000, 8000))).status).toBe(201);
  const refused = await upload(await plainPhoto(8001, 8000));
  expect([refused.status, refused.body.error.message]).toEqual([
    413,
    'A photo can be at most 64 megapixels.',
  ]);
});

test('a file is read only by those who may read its record', async () => {
  const [forInspection, forHr] = [await driver.uploadPhoto(), await driver.uploadPhoto()];
  expect(await statusesFor(forInspection)).toEqual([200, 404, 404, 404, 404]);

  await attachMedia(server.db, driver.id, [forInspection], {
    purpose: 'inspection',
    driverId: driver.id,
  });
  await attachMedia(server.db, driver.id, [forHr], {purpose: 'hr-thread', driverId: driver.id});
  expect(await statusesFor(forInspection)).toEqual([200, 404, 200, 200, 404]);
  expect(await statusesFor(forHr)).toEqual([200, 404, 404, 200, 404]);
});

test('only its uploader can attach a key, and only for one set of readers', async () => {
  const key = await driver.uploadPhoto();
  const attach = (person, purpose) =>
    attachMedia(server.db, person.id, [key], {purpose, driverId: driver.id});
  await expect(attach(dispatcher, 'dispatch-thread')).rejects.toMatchObject({status: 400});
  await attach(driver, 'hr-thread');
  await expect(attach(driver, 'dispatch-thread')).rejects.toMatchObject({status: 400});
});

test('an unwritable media folder gives a 503, and uploads work again once it is back', async () => {
  await rename(server.mediaDir, `${server.mediaDir}.away`);
  await writeFile(server.mediaDir, 'not a folder');
  expect((await upload(await plainPhoto())).status).toBe(503);
  await rm(server.mediaDir);
  await rename(`${server.mediaDir}.away`, server.mediaDir);
  expect((await upload(await plainPhoto())).status).toBe(201);
});

test('uploads that were never attached are cleared after 30 days', async () => {
  const [loose, kept] = [await driver.uploadPhoto(), await driver.uploadPhoto()];
  await attachMedia(server.db, driver.id, [kept], {purpose: 'inspection', driverId: driver.id});
  async function filesAfter(days) {
    server.clock.advance(days * DAY_MS);
    await enqueue(server.db, deleteUnattachedMediaJob, [{payload: {}}]);
    await server.runJobs();
    return (await readdir(server.mediaDir, {recursive: true})).join();
  }

  expect(await filesAfter(29)).toContain(loose);
  const files = await filesAfter(2);
  expect(files).not.toContain(loose);
  expect(files).toContain(kept);
});
