import { useNavigation } from '@react-navigation/native';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListingDetails } from '@/components/market/ListingDetails';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLiveAuction } from '@/hooks/useLiveAuction';
import { useOnline } from '@/hooks/useOnline';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useMe } from '@/hooks/useSession';

import { AuctionStrip } from './AuctionStrip';
import { BidForm } from './BidForm';
import { standingOf } from './standing';

const ASK_AGAIN_MS = 250;

interface Props {
  listing: AuctionListing;
  refetch: () => unknown;
  isFetching: boolean;
}

export function AuctionView({ listing, refetch, isFetching }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const online = useOnline();
  const auction = useLiveAuction(listing);
  const secondsLeft = useSecondsLeft(auction.auctionEndsAt);
  const [bidding, setBidding] = useState(false);

  // A frame is the same for everyone, so who leads has to be asked for, until the answer has caught up.
  const leaderUnknown = auction.version > listing.version;
  useEffect(() => {
    if (!leaderUnknown || isFetching || !online) return undefined;
    // Asking during a fetch would be dropped, and the pause keeps a failing server from being hammered.
    const timer = setTimeout(refetch, ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [leaderUnknown, isFetching, online, refetch]);

  const { tone, message, next } = standingOf(auction, {
    isSeller: auction.seller.id === me.id,
    hasBid: listing.viewerHasBid,
    timeIsUp: secondsLeft === 0,
    leaderUnknown,
  });
  if (bidding && auction.status !== 'active') setBidding(false);

  return (
    <>
      <ListingDetails listing={auction}>
        <AuctionStrip auction={auction} secondsLeft={secondsLeft} />
        <Notice tone={tone} message={message} />
      </ListingDetails>
      {next && (
        <View className="flex-row items-center gap-4 border-t border-divider bg-page px-4 py-3">
          {next === 'bid' ? (
            <>
              <View className="flex-1">
                <Text variant="caption" tone="secondary">
                  {online ? 'Minimum bid' : 'Bidding needs a connection'}
                </Text>
                <Text variant="strong" tabular>
                  {formatMoney(auction.minimumBid, auction.currency)}
                </Text>
              </View>
              <Button
                label="Bid"
                icon="gavel"
                className="flex-1"
                disabled={!online}
                onPress={() => setBidding(true)}
              />
            </>
          ) : (
            <Button
              label="View order"
              className="flex-1"
              onPress={() => navigation.navigate('Orders', { role: next })}
            />
          )}
        </View>
      )}
      <Sheet open={bidding} onClose={() => setBidding(false)} title="Place a bid">
        <BidForm auction={auction} onPlaced={() => setBidding(false)} />
      </Sheet>
    </>
  );
}
