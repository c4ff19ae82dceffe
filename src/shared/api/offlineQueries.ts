import {
  InfiniteQueryObserver,
  QueryObserver,
  type QueryClient,
  type RefetchOptions,
} from '@tanstack/react-query';
import type {Route, RouteInput} from '@vanside/contract';
import type {Api} from './client';
import {pagesOptions, readOptions, type PagedRoute} from './reads';

/** Creates an observer that keeps a query's cached response current while no screen shows it. */
export type OfflineQuery = (session: {api: Api; queryClient: QueryClient}) => {
  subscribe(listener: () => void): () => void;
  refetch(options: RefetchOptions): Promise<unknown>;
};

/** Shares its cache entry with `useRead(route)`. */
export function defineOfflineRead(route: Route): OfflineQuery {
  return ({api, queryClient}) => new QueryObserver(queryClient, readOptions(api, route));
}

/** Shares its cache entry with `usePages(route, input)`. */
export function defineOfflinePages<R extends PagedRoute>(
  route: R,
  input?: RouteInput<R>,
): OfflineQuery {
  return ({api, queryClient}) =>
    new InfiniteQueryObserver(queryClient, pagesOptions(api, route, input));
}
