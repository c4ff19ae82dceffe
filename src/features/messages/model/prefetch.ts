import {routes} from '@vanside/contract';
import {pagesOptions} from '@/shared/api/reads';
import type {Session} from '@/shared/auth';
import {getHistoryOptions} from './history';

/** Caches a driver's threads and their new messages during a background fetch. */
export async function prefetchDriverThreads({api, queryClient, profile}: Session) {
  if (profile.store.getState().me.role !== 'Driver') return;
  const {pages} = await queryClient.infiniteQuery({
    ...pagesOptions(api, routes.listThreads, {query: {}}),
    staleTime: 0,
  });
  const threads = pages.flatMap(page => page.items);
  await Promise.all(threads.map(thread => queryClient.query(getHistoryOptions(api, thread.id))));
}
