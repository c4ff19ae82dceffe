import {QueryObserver} from '@tanstack/react-query';
import {routes} from '@vanside/contract';
import {createStore} from 'zustand/vanilla';
import {createCache} from '@/shared/api/cache';
import {createApi} from '@/shared/api/client';
import {persistCache} from '@/shared/api/persistence';
import {cachingOf} from '@/shared/api/reads';
import type {Device, Tokens} from '@/shared/device';
import type {Timer} from '@/shared/lib/backoff';
import {createDraftRegistry} from '@/shared/lib/drafts';
import {createLive} from '@/shared/live/live';
import type {Couriers} from '@/shared/outbox/items';
import {openOutbox} from '@/shared/outbox/outbox';
import type {Belongings} from './belongings';
import {createProfile, type ProfileFacts} from './profile';

// How long a catch-up waits for the socket to subscribe before it goes ahead alone.
const SOCKET_GRACE_MS = 1_500;

/** The parts of a device that work with no screen. */
export type SessionDevice = Pick<
  Device,
  | 'serverUrl'
  | 'appVersion'
  | 'vault'
  | 'storage'
  | 'files'
  | 'connectivity'
  | 'httpAdapter'
  | 'openSocket'
>;

export interface SessionSettings {
  couriers: Couriers;
  retryDelayMs?(failures: number): number;
}

interface SessionOptions extends SessionSettings {
  device: SessionDevice;
  belongings: Belongings;
  tokens: Tokens;
  facts: ProfileFacts;
  onEnded(): void;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Joins one person's client, cache, socket and outbox, and sets them going. */
export async function openSession(options: SessionOptions) {
  const {device, belongings, tokens, facts, couriers, retryDelayMs, onEnded} = options;
  const {connectivity} = device;
  const {files} = belongings;

  const reach = createStore(() => ({isOnline: connectivity.isOnline()}));
  const profile = createProfile(belongings.profile, facts);
  const cache = createCache(connectivity);
  const {queryClient} = cache;
  const api = createApi({
    device,
    tokens,
    onEnded,
    onRenewed: (): void => live.wake(),
    onWritten: cache.refresh,
  });
  const live = createLive({
    device,
    accessToken: api.accessToken,
    checkSignIn: fetchMe,
    retryDelayMs,
  });
  const outbox = await openOutbox({
    storage: belongings.outbox,
    files,
    connectivity,
    couriers,
    retryDelayMs,
    now: () => profile.store.getState().clock.now(),
    tools: () => ({api, live, queryClient, me: profile.store.getState().me}),
  });
  const stopPersisting = await persistCache(queryClient, belongings.cache, device.appVersion);
  let socketGrace: Timer | undefined;
  let isClosed = false;

  async function fetchMe() {
    try {
      const me = await api.call(routes.getMe);
      profile.setMe(me);
      reach.setState({isOnline: true});
      return me;
    } catch (error) {
      reach.setState({isOnline: live.isReady()});
      throw error;
    }
  }

  /** Makes up for time asleep or offline. */
  function wake() {
    profile.watchForMidnight();
    live.wake();
    void outbox.flush();
    clearTimeout(socketGrace);
    if (connectivity.isOnline() && !live.isReady()) {
      socketGrace = setTimeout(cache.catchUp, SOCKET_GRACE_MS);
    }
  }

  live.on('changed', ({topics}) => cache.refresh(topics));
  live.on('pong', ({now}) => profile.setServerTime(now));
  live.on('ready', ({now}) => {
    clearTimeout(socketGrace);
    reach.setState({isOnline: true});
    profile.setServerTime(now);
    cache.catchUp();
    void outbox.flush();
  });

  const subscriptions = [
    connectivity.subscribe(isOnline => {
      reach.setState({isOnline});
      wake();
    }),
    // Much of what the server answers depends on the day.
    profile.store.subscribe((now, before) => {
      if (now.clock.today !== before.clock.today) cache.catchUp();
    }),
    // As a query that is always watched, the profile follows its topics like any other read.
    new QueryObserver(queryClient, {
      queryKey: ['profile'],
      queryFn: fetchMe,
      initialData: facts.me,
      ...cachingOf(routes.getMe, false),
    }).subscribe(() => {}),
  ];
  wake();

  return {
    api,
    live,
    outbox,
    queryClient,
    files,
    downloads: belongings.downloads,
    storage: belongings.features,
    drafts: createDraftRegistry(belongings.features),
    profile,
    reach,
    /** Fetches the reads of these topics again. Writes over REST and `changed` frames already do. */
    refresh: cache.refresh,
    wake,
    isClosed: () => isClosed,

    async close() {
      isClosed = true;
      clearTimeout(socketGrace);
      subscriptions.forEach(unsubscribe => unsubscribe());
      [api, live, profile].forEach(part => part.close());
      await Promise.all([outbox.close(), stopPersisting()]);
      cache.close();
    },
  };
}
