import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {Card, CardRow} from '@/components/ui/card';
import {SectionTitle} from '@/components/ui/section-title';
import {shadows} from '@/components/ui/theme';
import {ListCell} from './ListCell';
import {QueryView, type QueryState} from './QueryView';
import {usePullToRefresh} from './usePullToRefresh';

export interface ListProps<Item> {
  renderItem: (item: Item) => ReactNode;
  keyOf: (item: Item) => string;
  /** Neighbours with the same answer are listed together under it. */
  sectionOf?: (item: Item) => string;
  /** One card of divided rows, a card round each item, or items that draw their own. */
  layout?: 'grouped' | 'cards' | 'plain';
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onRefresh?: () => unknown;
}

interface ItemListProps<Item> extends ListProps<Item> {
  items: readonly Item[] | undefined;
  /** Where the items come from, for the loading, error and offline states and the refresh. */
  query?: QueryState<unknown>;
  onEndReached?: () => void;
}

interface Place {
  section: string | undefined;
  first: boolean;
  last: boolean;
}

function placeInSections<Item>(items: readonly Item[], sectionOf?: (item: Item) => string) {
  const sections = items.map(item => sectionOf?.(item));
  return items.map((item, index) => ({
    item,
    section: sections[index],
    first: index === 0 || sections[index - 1] !== sections[index],
    last: index === items.length - 1 || sections[index + 1] !== sections[index],
  }));
}

/** One row's share of a card. Clipping keeps its shadow off the rows above and below. */
function CardSlice({first, last, children}: Omit<Place, 'section'> & {children: ReactNode}) {
  const top = first ? 'mt-3 rounded-t-card pt-[5px]' : '-mt-2 pt-2';
  const bottom = last ? 'mb-1 rounded-b-card pb-[5px]' : '-mb-2 pb-2';
  return (
    <View className="overflow-hidden px-5">
      <View className={`bg-card px-4 ${top} ${bottom}`} style={shadows.card}>
        <CardRow first={first}>{children}</CardRow>
      </View>
    </View>
  );
}

// New rows arrive at the top, where holding the scroll position would hide them.
const SHOW_NEW_ROWS = {disabled: true};

export function ItemList<Item>({
  items,
  query,
  renderItem,
  keyOf,
  sectionOf,
  layout = 'grouped',
  header,
  footer,
  empty,
  onRefresh = query?.refetch,
  onEndReached,
}: ItemListProps<Item>) {
  const refreshControl = usePullToRefresh(onRefresh);
  const rows = useMemo(() => placeInSections(items ?? [], sectionOf), [items, sectionOf]);

  function renderRow({item, section, first, last}: Place & {item: Item}) {
    const content = renderItem(item);
    return (
      <>
        {first && !!section && (
          <View className="px-5 pt-3">
            <SectionTitle title={section} />
          </View>
        )}
        {layout === 'grouped' ? (
          <CardSlice first={first} last={last}>
            {content}
          </CardSlice>
        ) : (
          <View className="px-5 pt-3">{layout === 'cards' ? <Card>{content}</Card> : content}</View>
        )}
      </>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={({item: row}) => renderRow(row)}
      keyExtractor={row => keyOf(row.item)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<View className={header ? 'gap-3 px-5 pt-4' : 'pt-1'}>{header}</View>}
      ListEmptyComponent={
        <View className="px-5 pt-3">
          {query ? <QueryView query={query}>{() => empty}</QueryView> : empty}
        </View>
      }
      ListFooterComponent={<View className="gap-3 px-5 pb-20 pt-3">{footer}</View>}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
