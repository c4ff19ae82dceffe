import {resolve} from 'node:path';
import {createLog} from '../../server/src/platform/log';
import {startServer} from '../../server/src/server';
import {createDatabaseIfMissing, databaseUrl} from '../../server/test/database';
import {loopbackSettings} from '../../server/test/settings';
import {seedDemo} from '../demo';
import {getEmployerHost} from '../employer/config';
import {moveTokenToHeader} from './browser-access';
import {openMailbox} from './mailbox';
import {withDevRoutes} from './routes';

function explainMissingDatabase(error: NodeJS.ErrnoException): never {
  console.error(
    `Couldn't use PostgreSQL at ${URL.parse(databaseUrl)?.host ?? 'that address'}: ${error.message || error.code}.`,
  );
  console.error(
    'Start it, or set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/vanside_dev.',
  );
  process.exit(1);
}

/** The real server on loopback, with stand-in senders, the /dev routes and the demo fleets. */
export async function startDevServer() {
  await createDatabaseIfMissing().catch(explainMissingDatabase);
  const {PORT, MEDIA_DIR, ALLOWED_HOSTS, LOG_LEVEL, DEMO} = process.env;
  const port = Number(PORT || 3000);
  const settings = loopbackSettings({
    databaseUrl,
    port,
    mediaDir: resolve(MEDIA_DIR || '.media'),
    allowedHosts: [getEmployerHost(port), ...(ALLOWED_HOSTS?.split(',') ?? [])],
  });
  const mailbox = openMailbox(databaseUrl);
  const server = await startServer({
    settings,
    clock: () => new Date(),
    sms: mailbox.sms,
    push: mailbox.push,
    log: createLog(LOG_LEVEL || 'warn'),
    wrap: withDevRoutes(mailbox),
    async prepare(services, httpServer) {
      httpServer.prependListener('upgrade', moveTokenToHeader);
      if (DEMO !== 'off') await seedDemo(services);
    },
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().finally(() => process.exit()));
  }
  return `http://127.0.0.1:${server.port}`;
}
