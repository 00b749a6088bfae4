import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useReelsInfiniteQuery } from '@/api/reels';
import { Loaded } from '@/components/lists/Loaded';
import { itemsOf } from '@/components/lists/pages';
import { DarkScreen } from '@/components/reels/DarkScreen';
import { ReelPager } from '@/components/reels/ReelPager';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnReturn } from '@/hooks/useOnReturn';
import { TabHeader } from '@/navigation/TabHeader';

export function ReelsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useReelsInfiniteQuery();
  useOnReturn(query.refetch);
  const openEditor = (): void => navigation.navigate('ReelEditor');
  return (
    <DarkScreen
      header={
        <TabHeader
          title="Reels"
          right={<IconButton icon="video-call" label="New reel" onPress={openEditor} />}
        />
      }
    >
      <Loaded query={query} skeleton={<Skeleton shape="detail" />}>
        {(data) => {
          const reels = itemsOf(data);
          return reels.length > 0 ? (
            <ReelPager
              reels={reels}
              hasMore={query.hasNextPage && !query.isFetching && !query.isError}
              onLoadMore={query.fetchNextPage}
              onRefresh={() => query.refetch({ refetchCachedPages: false })}
            />
          ) : (
            <View className="flex-1 justify-center">
              <EmptyState
                icon="movie"
                title="No reels yet"
                message="Share a video of up to a minute."
                action={{ label: 'Make a reel', onPress: openEditor }}
              />
            </View>
          );
        }}
      </Loaded>
    </DarkScreen>
  );
}
