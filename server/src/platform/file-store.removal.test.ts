import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PassThrough} from 'node:stream';
import {expect, onTestFinished, test} from 'vitest';
import {createFileStore} from './file-store';

test('remove deletes the partial file of an unfinished write', async () => {
  const root = await mkdtemp(join(tmpdir(), 'vanside-files-'));
  const files = createFileStore(root);
  const listFiles = () => readdir(join(root, 'ab'));
  const stalledSource = new PassThrough();
  const unfinishedWrite = files.write('abc', stalledSource);
  onTestFinished(async () => {
    stalledSource.destroy();
    await Promise.allSettled([unfinishedWrite]);
    await rm(root, {recursive: true});
  });
  await expect.poll(listFiles, {timeout: 10_000}).toHaveLength(1);

  await files.remove('abc');

  expect(await listFiles()).toEqual([]);
});
