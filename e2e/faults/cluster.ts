import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createScratchDatabase} from '../../server/test/database';
import {findFreePort, spawnDevServer} from '../support/dev-server-process';

/** Two server processes that share a scratch database and a media directory. */
export async function startCluster() {
  const database = await createScratchDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'vanside-faults-'));
  const environment = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
    DEMO: 'off',
    LOG_LEVEL: 'silent',
  };
  const [stablePort, crashingPort] = await Promise.all([findFreePort(), findFreePort()]);
  const stableServer = spawnDevServer(stablePort, environment);
  let crashingServer = spawnDevServer(crashingPort, environment);
  await Promise.all([stableServer.ready, crashingServer.ready]);

  return {
    databaseUrl: database.url,
    stableUrl: stableServer.url,
    serverUrls: [stableServer.url, crashingServer.url],

    /** Kills one server and starts its replacement, without waiting for that to listen. */
    async killServer() {
      await crashingServer.ready;
      await crashingServer.stop('SIGKILL');
      crashingServer = spawnDevServer(crashingPort, environment);
    },

    async stop() {
      await crashingServer.ready;
      await Promise.all([stableServer.stop(), crashingServer.stop()]);
      await Promise.all([database.drop(), rm(mediaDirectory, {recursive: true})]);
    },
  };
}
