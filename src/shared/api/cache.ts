import {QueryClient, type Query} from '@tanstack/react-query';
import type {Topic} from '@vanside/contract';
import type {Connectivity} from '@/shared/device';
import type {Timer} from '@/shared/lib/backoff';
import {isTemporary} from './ApiError';

// A write's answer and its announcement arrive together, and should cost one fetch.
const GATHER_MS = 50;

/** One person's query client, and the ways in which its answers are brought up to date. */
export function createCache(connectivity: Connectivity) {
  const changedTopics = new Set<Topic>();
  let gathering: Timer | undefined;
  let hasCaughtUp = false;

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The device says when there is a connection, and the socket says when to fetch again.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        // At a start, stored answers wait for the first catch-up instead of being fetched twice.
        refetchOnMount: query => hasCaughtUp || !query.meta?.topics,
        retry: (failures, error) => failures < 1 && isTemporary(error) && connectivity.isOnline(),
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

  async function refetch(query: Query) {
    // A fetch in flight may have been answered before the change, so another follows it.
    await query.promise?.catch(() => {});
    await queryClient.invalidateQueries(
      {predicate: candidate => candidate === query},
      {cancelRefetch: false},
    );
  }

  /** Reads on screen are fetched now, and the others when they are next shown. */
  function refetchWhere(isAffected: (topics: readonly Topic[]) => boolean) {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.topics && isAffected(query.meta.topics)) void refetch(query);
    }
  }

  return {
    queryClient,

    refresh(topics: readonly Topic[]) {
      topics.forEach(topic => changedTopics.add(topic));
      gathering ??= setTimeout(() => {
        refetchWhere(own => own.some(topic => changedTopics.has(topic)));
        changedTopics.clear();
        gathering = undefined;
      }, GATHER_MS);
    },

    catchUp() {
      hasCaughtUp = true;
      refetchWhere(() => true);
    },

    close() {
      clearTimeout(gathering);
      queryClient.clear();
    },
  };
}
