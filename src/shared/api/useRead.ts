import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import type {Route, RouteInput, RouteResponse} from '@vanside/contract';
import {useMemo} from 'react';
import {useSession} from '@/shared/auth/contexts';
import {useIsShown} from '@/shared/navigation/shown';
import {cachingOf, pagesOptions, readOptions, type PagedRoute, type PageOf} from './reads';

interface ReadOptions {
  enabled?: boolean;
  /** False keeps the answer off the phone's disk: for searches, and for secrets. */
  persist?: boolean;
  /** Goes on showing the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
}

function useObserving(route: Route, {enabled = true, persist, keepPrevious}: ReadOptions) {
  return {
    ...cachingOf(route, persist),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // A screen behind another is neither fetched for nor drawn, and catches up when it shows.
    subscribed: useIsShown(),
  };
}

/** A route's answer: from the cache at once, and kept fresh by the route's topics. */
export function useRead<R extends Route, Selected = RouteResponse<R>>(
  route: R,
  input?: RouteInput<R>,
  {select, ...options}: ReadOptions & {select?: (answer: RouteResponse<R>) => Selected} = {},
) {
  const {api} = useSession();
  const {queryKey, queryFn} = readOptions(api, route, input);
  return useQuery<RouteResponse<R>, Error, Selected>({
    queryKey,
    queryFn,
    select,
    ...useObserving(route, options),
  });
}

/** As `useRead`, for a list that comes a page at a time. */
export function usePages<R extends PagedRoute>(
  route: R,
  input?: RouteInput<R>,
  options: ReadOptions = {},
) {
  const {api} = useSession();
  const query = useInfiniteQuery({
    ...pagesOptions(api, route, input),
    ...useObserving(route, options),
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap<PageOf<R>['items'][number]>(page => page.items) ?? [],
    [pages],
  );

  async function fetchNextPage() {
    // Asking during a refetch would cancel it, and lose the change that caused it.
    if (query.isRefetching) await query.refetch({cancelRefetch: false});
    await query.fetchNextPage({cancelRefetch: false});
  }

  return {...query, items, fetchNextPage};
}
