import type { ReactElement } from 'react';

import { useUnwatchAuctionMutation, useWatchlistInfiniteQuery } from '@/api/watchlist';
import { PagedList } from '@/components/lists/PagedList';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';

import { FollowedAuctionRow } from './FollowedAuctionRow';

export function Watchlist({ browse }: { browse: Action }): ReactElement {
  const query = useWatchlistInfiniteQuery({});
  const [unwatch] = useAction(useUnwatchAuctionMutation(), { success: 'Taken off your watchlist' });
  return (
    <PagedList
      query={query}
      keyOf={({ listing }) => listing.id}
      renderItem={(item) => (
        <FollowedAuctionRow
          {...item}
          list={query}
          trailing={
            <IconButton
              icon="star"
              color="accent"
              label={`Stop watching ${item.listing.title}`}
              onPress={() => void unwatch({ params: { id: item.listing.id } })}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="star-border"
          title="Your watchlist is empty"
          message="Tap the star on an auction to get a reminder 15 minutes before it ends."
          action={browse}
        />
      }
    />
  );
}
