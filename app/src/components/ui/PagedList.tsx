import { type ReactElement, useEffect, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { palette, space } from '../../theme';
import { Loadable, Spinner } from './Loadable';
import { PillButton } from './PillButton';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'onViewableItemsChanged'
> {
  /** From `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  keyOf: (item: Item) => string;
  /** Leaves out what the screen shows elsewhere. */
  omit?: (item: Item) => boolean;
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  gap?: keyof typeof space;
}

/** A virtualised list that loads as it scrolls and refreshes on a pull. */
export function PagedList<Item>({
  query,
  keyOf,
  omit,
  renderItem,
  empty,
  header,
  gap = 'sm',
  ...rest
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const [pulling, setPulling] = useState(false);
  const loaded = query.data ?? [];
  const items = omit ? loaded.filter((item) => !omit(item)) : loaded;

  // With all that was loaded left out, there is no end to scroll to.
  const { fetchNextPage } = query;
  const ranDry =
    items.length === 0 &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.isError;
  useEffect(() => {
    if (ranDry) void fetchNextPage();
  }, [ranDry, fetchNextPage, query.dataUpdatedAt]);

  async function refresh(): Promise<void> {
    setPulling(true);
    await query.refetch();
    setPulling(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage)
      void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: space[gap] }}>
          {renderItem(item, items[index - 1])}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loadable query={query}>{() => !query.hasNextPage && empty}</Loadable>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner />
        ) : query.hasNextPage ? (
          <PillButton kind="link" label="Load more" onPress={loadMore} />
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={pulling}
          onRefresh={refresh}
          tintColor={palette.accent}
          colors={[palette.accent]}
          progressBackgroundColor={palette.raised}
        />
      }
      contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom }}
      {...rest}
    />
  );
}
