import { useScrollToTop } from '@react-navigation/native';
import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';

import { ReelView } from './ReelView';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 60 };
const LOAD_AHEAD = 4;
const KEEP_PLACE = { minIndexForVisible: 0 };

interface Props {
  reels: Reel[];
  /** Whether another page can be asked for now. */
  hasMore: boolean;
  onLoadMore: () => unknown;
  onRefresh: () => PromiseLike<unknown>;
}

/** One reel a page. It is a FlatList because a browser can't snap to FlashList's rows. */
export function ReelPager({ reels, hasMore, onLoadMore, onRefresh }: Props): ReactElement {
  const list = useRef<FlatList<Reel>>(null);
  const [height, setHeight] = useState(0);
  const [seenId, setSeenId] = useState<string>();
  const [muted, setMuted] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  useScrollToTop(list);

  const noteSeen = useCallback(({ viewableItems: [seen] }: { viewableItems: ViewToken<Reel>[] }) => {
    if (seen) setSeenId(seen.item.id);
  }, []);
  const shown = Math.max(
    0,
    reels.findIndex(({ id }) => id === seenId),
  );
  const shownId = reels[shown]?.id;

  const wantsMore = hasMore && shown >= reels.length - LOAD_AHEAD;
  useEffect(() => {
    if (wantsMore) onLoadMore();
  }, [wantsMore, onLoadMore]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    // A hidden tab measures 0 in a browser, which would lose the member's place.
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {height > 0 && (
        <FlatList
          ref={list}
          data={reels}
          extraData={[shownId, muted, height]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={{ height }}>
              <ReelView reel={item} inView={item.id === shownId} muted={muted} onMute={setMuted} />
            </View>
          )}
          getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
          pagingEnabled
          showsVerticalScrollIndicator={false}
          initialNumToRender={2}
          windowSize={5}
          viewabilityConfig={MOSTLY_IN_VIEW}
          onViewableItemsChanged={noteSeen}
          maintainVisibleContentPosition={KEEP_PLACE}
          refreshing={refreshing}
          onRefresh={() => void refresh()}
          tabIndex={0}
        />
      )}
    </View>
  );
}
