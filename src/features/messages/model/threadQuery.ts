import {queryOptions, type InfiniteData, type QueryClient} from '@tanstack/react-query';
import {routes, type Page, type Thread} from '@vanside/contract';
import type {ThreadAddress} from '@/entities/message';
import {ApiError} from '@/shared/api/ApiError';
import type {Api} from '@/shared/api/client';
import {cachingOf} from '@/shared/api/reads';
import type {QueryContext} from './history';

export type ThreadTarget = {threadId: string} | ThreadAddress;

const THREAD_NOT_FOUND = {code: 'not_found', message: "We couldn't find that thread."};

export const getAddressKey = ({driverId, kind}: ThreadAddress) => `${driverId}/${kind}`;

async function fetchThread(api: Api, target: ThreadTarget): Promise<Thread> {
  if ('threadId' in target) return api.call(routes.getThread, {params: {id: target.threadId}});
  const {driverId, kind} = target;
  const [thread] = (await api.call(routes.listThreads, {query: {driverId, kind}})).items;
  if (!thread) throw new ApiError(404, {error: THREAD_NOT_FOUND});
  return thread;
}

function findInCachedLists(queryClient: QueryClient, targetKey: string): Thread | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({queryKey: [routes.listThreads.path, 'pages']})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(thread => thread.id === targetKey || getAddressKey(thread) === targetKey);
}

/** Initial data comes from any cached thread list, so the screen renders at once and offline. */
export function getThreadOptions({api, queryClient}: QueryContext, target: ThreadTarget) {
  const targetKey = 'threadId' in target ? target.threadId : getAddressKey(target);
  return queryOptions<Thread>({
    queryKey: [routes.getThread.path, targetKey],
    queryFn: () => fetchThread(api, target),
    initialData: () => findInCachedLists(queryClient, targetKey),
    initialDataUpdatedAt: 0,
    ...cachingOf(routes.getThread),
  });
}
