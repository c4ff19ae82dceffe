import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {Page} from '@vanside/contract';
import type {PagedRoute, PageOf} from './reads';

type ListRoute = PagedRoute & {response: {__outputType: Page<{id: string}>}};

/** Finds the item with `id` in the cached pages of `route`, as a fallback for its detail query. */
export function findCachedListItem<R extends ListRoute>(
  queryClient: QueryClient,
  route: R,
  id: string,
) {
  type Item = PageOf<R>['items'][number] & {id: string};
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({queryKey: [route.path, 'pages']})
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(item => item.id === id);
}
