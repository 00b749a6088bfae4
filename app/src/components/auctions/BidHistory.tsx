import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBidHistoryInfiniteQuery } from '@/api/auctions';
import { PagedList } from '@/components/lists/PagedList';
import { itemsOf } from '@/components/lists/pages';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useLiveAuction } from '@/hooks/useLiveAuction';

import { AuctionStrip } from './AuctionStrip';
import { BidRow } from './BidRow';
import { PriceChart } from './PriceChart';

const PAGE_SIZE = 50;
// A burst of bids costs one request.
const GATHER_MS = 400;

export function BidHistory({ listing }: { listing: AuctionListing }): ReactElement {
  const goBack = useGoBack();
  const auction = useLiveAuction(listing);
  const query = useBidHistoryInfiniteQuery({ params: { id: listing.id }, query: { limit: PAGE_SIZE } });
  const { refetch, isFetching } = query;
  const [askedAtVersion, setAskedAtVersion] = useState(auction.version);
  const [due, setDue] = useState(false);
  if (auction.version > askedAtVersion && !due) {
    setAskedAtVersion(auction.version);
    setDue(true);
  }
  useEffect(() => {
    if (!due || isFetching) return undefined;
    const timer = setTimeout(() => {
      setDue(false);
      void refetch();
    }, GATHER_MS);
    return () => clearTimeout(timer);
  }, [due, isFetching, refetch]);

  return (
    <PagedList
      query={query}
      header={
        <View className="gap-3 p-4 pb-2">
          <AuctionStrip auction={auction} />
          <PriceChart bids={itemsOf(query.currentData)} currency={auction.currency} />
          <Text variant="caption" tone="secondary">
            Only the seller sees who is bidding. Nobody sees a maximum but its owner.
          </Text>
        </View>
      }
      renderItem={(bid) => <BidRow bid={bid} currency={auction.currency} />}
      empty={
        <EmptyState
          icon="gavel"
          title="No bids"
          message={
            auction.status === 'active' ? 'Each bid appears here as it is placed.' : 'This auction is over.'
          }
          action={{ label: 'Back to the auction', onPress: goBack }}
        />
      }
    />
  );
}
