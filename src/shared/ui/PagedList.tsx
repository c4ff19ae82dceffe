import {useMemo} from 'react';
import {Banner} from '@/components/ui/banner';
import {Spinner} from '@/components/ui/spinner';
import {ItemList, type ListProps} from './ItemList';
import {lacksSignal, type QueryState} from './QueryView';

interface PagedQuery<Item> extends QueryState<{pages: readonly {items: readonly Item[]}[]}> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  isFetchingNextPage: boolean;
}

function NextPageStatus({query}: {query: PagedQuery<unknown>}) {
  if (query.isFetchingNextPage) return <Spinner label="Loading more" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="caution"
      message={lacksSignal(query) ? 'The rest needs a connection.' : "We couldn't load the rest."}
      action={{label: 'Try again', onPress: () => query.fetchNextPage()}}
    />
  );
}

export function PagedList<Item>({
  query,
  footer,
  ...list
}: ListProps<Item> & {query: PagedQuery<Item>}) {
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage;

  return (
    <ItemList
      {...list}
      items={items}
      query={query}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      footer={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
    />
  );
}
