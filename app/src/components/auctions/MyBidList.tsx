import type { BidList } from '@social-commerce/domain/watchlist/endpoints';
import type { ReactElement } from 'react';

import { useMyBidsInfiniteQuery } from '@/api/watchlist';
import { PagedList } from '@/components/lists/PagedList';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { FollowedAuctionRow } from './FollowedAuctionRow';

const WHEN_EMPTY = {
  live: { icon: 'gavel', title: 'No live bids', message: 'Bid on an auction and see here whether you lead.' },
  won: { icon: 'emoji-events', title: 'No wins yet', message: 'What you win appears here, with its order.' },
  lost: {
    icon: 'history',
    title: 'Nothing lost',
    message: 'Auctions that went to someone else appear here.',
  },
} as const;

export function MyBidList({ list, browse }: { list: BidList; browse: Action }): ReactElement {
  const query = useMyBidsInfiniteQuery({ query: { list } });
  return (
    <PagedList
      query={query}
      keyOf={({ listing }) => listing.id}
      renderItem={(item) => <FollowedAuctionRow {...item} list={query} />}
      empty={<EmptyState {...WHEN_EMPTY[list]} action={browse} />}
    />
  );
}
