import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/theme/useTheme';

import { LoadFailure } from './LoadFailure';
import { NextPageFooter } from './NextPageFooter';
import { idOf, itemsOf, type KeyOf } from './pages';
import { showableData, type PagedQueryState } from './queryState';
import { StaleBanner } from './StaleBanner';

const FLOATING_BUTTON_ROOM = 88;

interface Props<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'numColumns'
> {
  query: PagedQueryState<Item>;
  /** Rows are recycled, so state that belongs to one item needs a `key` of its own. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** The item's `id` by default. */
  keyOf?: KeyOf<Item>;
  /** Leaves out the items for which it is false. */
  filter?: (item: Item) => boolean;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and stays while it loads or is empty. */
  header?: ReactNode;
  columns?: number;
  /** Leaves room under the last item. */
  floatingButton?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyOf = idOf,
  filter,
  empty,
  columns = 1,
  skeleton = <Skeleton shape={columns > 1 ? 'grid' : 'rows'} />,
  header,
  floatingButton = false,
  contentContainerStyle,
  ref,
  ...list
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const [refreshing, setRefreshing] = useState(false);
  const [lastSeenCursor, setLastSeenCursor] = useState<string | null>();

  const data = showableData(query);
  const items = useMemo(
    () => itemsOf(data, keyOf).filter((item) => filter?.(item) ?? true),
    [data, keyOf, filter],
  );
  const nextCursor = data?.pages.at(-1)?.nextCursor;

  // The end may be reached while a refetch is running, so the wish is remembered until it can be met.
  const wantsMore = Boolean(nextCursor) && (lastSeenCursor === nextCursor || items.length === 0);
  const { fetchNextPage, isFetching, isError } = query;
  useEffect(() => {
    if (wantsMore && !isFetching && !isError) fetchNextPage();
  }, [wantsMore, nextCursor, isFetching, isError, fetchNextPage]);

  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setRefreshing(false);
  }

  function placeholder(): ReactNode {
    if (data && !nextCursor) return empty;
    return isError ? <LoadFailure error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  return (
    <View className="flex-1">
      {data && <StaleBanner failed={isError && !query.isFetchNextPageError} onRetry={query.refetch} />}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        numColumns={columns}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={<>{placeholder()}</>}
        ListFooterComponent={items.length > 0 ? <NextPageFooter query={query} /> : null}
        onEndReached={() => setLastSeenCursor(nextCursor)}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={() => void refresh()}
            tintColor={colors.secondary}
          />
        }
        // Otherwise a new first item arrives above the top edge, unseen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[
          { paddingBottom: floatingButton ? FLOATING_BUTTON_ROOM : 0 },
          contentContainerStyle,
        ]}
        {...list}
      />
    </View>
  );
}
