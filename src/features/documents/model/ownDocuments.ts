import {limits, routes} from '@vanside/contract';
import {pagesOptions, usePages} from '@/shared/api';
import {useMe, type Session} from '@/shared/auth';

// Only the first page of a list is persisted, so request the maximum page size.
const LIST_INPUT = {query: {limit: limits.pageRows}};

export function useOwnDocuments() {
  return usePages(routes.listDocuments, LIST_INPUT, {enabled: useMe().role === 'Driver'});
}

/**
 * Keeps a driver's document list in the persisted cache for offline reading. The list includes each
 * `body`, and fetching it does not set `openedAt`.
 */
export function DocumentPrefetcher() {
  useOwnDocuments();
  return null;
}

export async function prefetchOwnDocuments({api, queryClient, profile}: Session) {
  if (profile.store.getState().me.role !== 'Driver') return;
  await queryClient.infiniteQuery({
    ...pagesOptions(api, routes.listDocuments, LIST_INPUT),
    staleTime: 0,
  });
}
