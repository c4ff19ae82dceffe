import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  DAY_MS,
  MINUTE_MS,
  type Page,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Topic,
} from '@vanside/contract';
import type {InferType, Schema} from 'yup';
import {ApiError} from './ApiError';
import type {Api} from './client';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A change to any of these fetches the query again. */
      topics?: readonly Topic[];
      /** Kept on the phone for the next start. */
      persist?: boolean;
    };
  }
}

export const CACHE_LIFE_MS = 14 * DAY_MS;

export type PagedRoute = Omit<Route, 'response'> & {response: Schema<Page<unknown>>};
export type PageOf<R extends PagedRoute> = InferType<R['response']>;

/** How a route's answers are kept fresh and stored, for a query with a `queryFn` of its own. */
export function cachingOf({topics = []}: Route, persist = true) {
  return {
    meta: {topics, persist},
    // Nothing announces a change to a route with no topics, so each visit asks again.
    staleTime: topics.length > 0 ? 5 * MINUTE_MS : 0,
    gcTime: persist ? CACHE_LIFE_MS : 5 * MINUTE_MS,
  };
}

export function readOptions<R extends Route>(api: Api, route: R, input?: RouteInput<R>) {
  return queryOptions<RouteResponse<R>>({
    queryKey: [route.path, 'read', input ?? {}],
    async queryFn({client, queryKey}) {
      try {
        return await api.call(route, input);
      } catch (error) {
        // Other errors keep the cached response. A deleted record must leave the screen and the disk.
        if (error instanceof ApiError && error.code === 'not_found') {
          client.getQueryCache().find({queryKey})?.setState({data: undefined});
        }
        throw error;
      }
    },
    ...cachingOf(route),
  });
}

export function pagesOptions<R extends PagedRoute>(api: Api, route: R, input?: RouteInput<R>) {
  return infiniteQueryOptions({
    queryKey: [route.path, 'pages', input ?? {}],
    queryFn({pageParam}) {
      const parts: {query?: object} = input ?? {};
      const page: object = {...parts, query: {...parts.query, cursor: pageParam || undefined}};
      return api.call(route, page as RouteInput<R>) as Promise<PageOf<R>>;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    ...cachingOf(route),
  });
}

/**
 * Changes a cached answer, if there is one. A fetch in flight may bring back the old answer, so
 * `change` then runs again, and must be safe to apply twice.
 */
export function updateCached<Data>(
  queryClient: QueryClient,
  {queryKey}: {queryKey: DataTag<QueryKey, Data, Error>},
  change: (data: NoInfer<Data>) => NoInfer<Data>,
): void {
  const query = queryClient.getQueryCache().find({queryKey});
  if (!query) return;
  const apply = () => {
    const {isInvalidated, dataUpdatedAt: updatedAt} = query.state;
    queryClient.setQueryData<Data>(query.queryKey, data => data && change(data), {updatedAt});
    if (isInvalidated) query.invalidate();
  };
  apply();
  query.promise?.then(apply, () => {});
}
