import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import {MINUTE_MS, routes} from '@vanside/contract';
import {startBuiltPreview} from '../../dev/preview/serve';
import {createScratchDatabase} from '../../server/test/database';

export interface Stack {
  serverUrl: string;
  previewUrl: string;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the dev server on a database of its own, and a build of the preview that talks to it. */
export async function startStack(): Promise<Stack & {stop(): Promise<void>}> {
  const database = await createScratchDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'vanside-'));
  const port = await freePort();
  const serverUrl = `http://127.0.0.1:${port}`;

  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: database.url,
      MEDIA_DIR: join(folder, 'media'),
    },
    stdio: 'inherit',
  });
  const exited = once(server, 'exit');
  const preview = startBuiltPreview({outDir: join(folder, 'preview'), serverUrl});

  async function stop() {
    server.kill();
    await Promise.allSettled([exited, preview.then(({close}) => close())]);
    await Promise.all([database.drop(), rm(folder, {recursive: true})]);
  }

  try {
    const {url: previewUrl} = await preview;
    const isUp = () =>
      fetch(serverUrl + routes.checkHealth.path).then(
        ({ok}) => ok,
        () => false,
      );
    await expect
      .poll(() => server.exitCode !== null || isUp(), {timeout: 3 * MINUTE_MS})
      .toBe(true);
    if (server.exitCode !== null) throw new Error('The dev server did not start. See above.');
    return {serverUrl, previewUrl, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
