import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startBuiltPreview} from '../../dev/preview/serve';
import {createScratchDatabase} from '../../server/test/database';
import {findFreePort, spawnDevServer} from './dev-server-process';

export interface Stack {
  serverUrl: string;
  previewUrl: string;
}

/**
 * Starts the dev server on a scratch database, and a build of the preview that talks to it.
 * `environment` overrides the server's settings.
 */
export async function startStack(
  environment: Record<string, string> = {},
): Promise<Stack & {stop(): Promise<void>}> {
  const database = await createScratchDatabase();
  const tempDirectory = await mkdtemp(join(tmpdir(), 'vanside-'));
  const server = spawnDevServer(await findFreePort(), {
    DATABASE_URL: database.url,
    MEDIA_DIR: join(tempDirectory, 'media'),
    ...environment,
    // 19 to 21 hours ahead of the test phones, so that any use of the server's time zone shows.
    TZ: 'Pacific/Auckland',
  });
  const preview = startBuiltPreview({
    outDir: join(tempDirectory, 'preview'),
    serverUrl: server.url,
  });

  async function stop() {
    await Promise.allSettled([server.stop(), preview.then(({close}) => close())]);
    await Promise.all([database.drop(), rm(tempDirectory, {recursive: true})]);
  }

  try {
    const [{url: previewUrl}] = await Promise.all([preview, server.ready]);
    return {serverUrl: server.url, previewUrl, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
