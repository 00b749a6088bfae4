import { useNavigation } from '@react-navigation/native';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { deliveryChoices } from '@social-commerce/domain/orders/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAuctionInvolvementQuery } from '@/api/watchlist';
import { ListingDetails } from '@/components/market/ListingDetails';
import { OrderAction } from '@/components/orders/OrderAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFollowedAuction, type Refetchable } from '@/hooks/useFollowedAuction';
import { useOnline } from '@/hooks/useOnline';
import { useHasPassed } from '@/hooks/useSecondsLeft';
import { useMe } from '@/hooks/useSession';

import { AuctionLinks } from './AuctionLinks';
import { AuctionStrip } from './AuctionStrip';
import { BidBar } from './BidBar';
import { RelistButton } from './RelistButton';
import { SecondChancePanel } from './SecondChancePanel';
import { SellerTools } from './SellerTools';
import { SentBidNotice } from './SentBidNotice';
import { standingOf } from './standing';
import { useClosingVigil } from './useClosingVigil';
import { WithdrawalNotice } from './WithdrawalNotice';

export function AuctionView({ listing, ...query }: Refetchable & { listing: AuctionListing }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { auction, catchingUp } = useFollowedAuction(listing, query);
  const { id } = auction;
  const order = useAuctionInvolvementQuery({ params: { id } }).currentData?.order ?? null;
  const timeIsUp = useHasPassed(auction.auctionEndsAt);
  const online = useOnline();
  useClosingVigil(auction, query.refetch);
  const isSeller = auction.seller.id === me.id;
  const canReceive = deliveryChoices(auction.deliveryOptions, me.abilities.useDelivery).length > 0;
  const { tone, message, mayBid } = standingOf(auction, {
    isSeller,
    order,
    catchingUp,
    timeIsUp,
    online,
    canReceive,
  });
  const open = auction.status === 'active';
  const hadWinner = !open && auction.highBid !== null;

  return (
    <>
      <ListingDetails listing={auction}>
        <AuctionStrip auction={auction} />
        <Notice tone={tone} message={message} />
        <SentBidNotice listingId={id} version={auction.version} />
        {mayBid && auction.viewer.leading && <WithdrawalNotice auction={auction} />}
        {mayBid && !timeIsUp && <OrderAction listing={auction} />}
        {hadWinner && (isSeller || auction.viewerHasBid) && <SecondChancePanel listingId={id} />}
        {!open && <RelistButton auction={auction} />}
        {isSeller && open && !timeIsUp && <SellerTools auction={auction} />}
        <AuctionLinks auction={auction} />
      </ListingDetails>
      {mayBid && <BidBar auction={auction} timeIsUp={timeIsUp} />}
      {order && (
        <View className="border-t border-divider bg-page px-4 py-3">
          <Button
            label="View order"
            variant={order.status === 'cancelled' ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Order', { id: order.id }, { pop: true })}
          />
        </View>
      )}
    </>
  );
}
