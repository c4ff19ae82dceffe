import {once} from 'node:events';
import {createServer as createHttpServer, type RequestListener, type Server} from 'node:http';
import {createServer as createHttpsServer} from 'node:https';
import type {AddressInfo} from 'node:net';
import {features} from './features';
import {findLinkCaller} from './features/link-keys';
import {createSessionChecks} from './features/sign-in';
import type {Gatekeeper} from './platform/caller';
import {createDatabase, openPool} from './platform/db';
import {migrate} from './platform/db/migrate';
import {createFileStore} from './platform/file-store';
import {createHttpApp} from './platform/http/app';
import type {FrameHandlers} from './platform/live';
import {Hub} from './platform/live/hub';
import {createRelaySender, listenToRelay} from './platform/live/relay';
import {acceptSockets} from './platform/live/sockets';
import type {Services} from './platform/services';
import {startWorkers, releaseStaleLocksJob} from './platform/workers';

const DRAIN_MS = 10_000;
// Longer than the minute that proxies keep an idle connection, so that they close it first.
const KEEP_ALIVE_MS = 65_000;
// Room for every phone reconnecting at once after a restart.
const LISTEN_BACKLOG = 4_096;

export interface ServerParts extends Omit<Services, 'db' | 'files'> {
  /** Puts routes of the entry point's own around the API. */
  wrap?: (api: RequestListener, services: Services) => RequestListener;
  /** Runs after the migrations and before the first request. */
  prepare?: (services: Services, httpServer: Server) => Promise<void>;
  /** False leaves jobs in the queue for someone else to run. */
  runsJobs?: boolean;
}

export const jobs = [releaseStaleLocksJob, ...features.flatMap(feature => feature.jobs ?? [])];
const handlers = features.flatMap(feature => feature.handlers);
const frames = features.reduce<FrameHandlers>((all, feature) => ({...all, ...feature.frames}), {});

export async function startServer({
  wrap = api => api,
  prepare,
  runsJobs = true,
  ...parts
}: ServerParts) {
  const {settings, log} = parts;
  const pool = openPool(settings.databaseUrl, settings.databasePoolSize);
  await migrate(pool);

  const hub = new Hub();
  const relay = createRelaySender(pool);
  const db = createDatabase(pool, event => {
    hub.deliver(event);
    relay.send(event);
  });
  const services: Services = {...parts, db, files: createFileStore(settings.mediaDir)};
  const gatekeeper: Gatekeeper = {
    ...createSessionChecks(services),
    linkKey: key => findLinkCaller(db, key, services.clock()),
  };

  const listener = wrap(createHttpApp(handlers, gatekeeper, services), services);
  const server = settings.tls
    ? createHttpsServer(settings.tls, listener)
    : createHttpServer(listener);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const sockets = acceptSockets({server, hub, gatekeeper, frames, services});
  const relayListener = await listenToRelay({
    databaseUrl: settings.databaseUrl,
    origin: relay.origin,
    log,
    onEvent: event => hub.deliver(event),
    onResume: () => void sockets.resubscribe(),
  });
  await prepare?.(services, server);
  const workers = runsJobs ? startWorkers(jobs, services) : undefined;
  await once(server.listen(settings.port, settings.host, LISTEN_BACKLOG), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    services,
    /** Takes no new work, lets what is under way finish, and closes everything. */
    async stop() {
      const deadline = setTimeout(() => {
        server.closeAllConnections();
        sockets.terminateAll();
      }, DRAIN_MS);
      sockets.close();
      await Promise.all([once(server.close(), 'close'), workers?.stop()]);
      clearTimeout(deadline);
      await Promise.all([relay.close(), relayListener.close()]);
      await pool.end();
    },
  };
}
