import type {InfiniteData, QueryClient, UseQueryResult} from '@tanstack/react-query';
import type {Page} from '@vanside/contract';
import {hasStatus} from './ApiError';
import type {PagedRoute, PageOf} from './reads';

type ListRoute = PagedRoute & {response: {__outputType: Page<{id: string}>}};

/** Finds the item with `id` in the most recently fetched list of `route` that contains it. */
export function findCachedListItem<R extends ListRoute>(
  queryClient: QueryClient,
  route: R,
  id: string,
) {
  type List = InfiniteData<Page<PageOf<R>['items'][number] & {id: string}>>;

  return queryClient
    .getQueryCache()
    .findAll({queryKey: [route.path, 'pages']})
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({queryKey}) => queryClient.getQueryData<List>(queryKey)?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}

/**
 * Sets `data` to `listItem` while `query` has no response, or has one that `isOpen` although the
 * list has seen the record closed. `detail` is the response, and undefined in both cases.
 */
export function applyListFallback<Item, Detail extends Item>(
  query: UseQueryResult<Detail>,
  listItem: Item | undefined,
  isOpen: (item: NoInfer<Item>) => boolean,
) {
  const isOutdated = query.data && listItem && isOpen(query.data) && !isOpen(listItem);
  const detail = isOutdated ? undefined : query.data;
  const data: Item | undefined = hasStatus(query.error, 404) ? detail : (detail ?? listItem);
  return {...query, data, detail};
}
