import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { FollowedAuction } from '@social-commerce/domain/watchlist/endpoints';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFollowedAuction, type Refetchable } from '@/hooks/useFollowedAuction';
import { formatDay } from '@/lib/dates';

import { standingMaximum } from './bidAmounts';
import { CountdownTag } from './CountdownTag';
import { badgeOf } from './standing';

interface Props extends FollowedAuction {
  /** The list that holds it, which is asked again when the lead may have changed. */
  list: Refetchable;
  trailing?: ReactNode;
}

export function FollowedAuctionRow({ listing, order, list, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  const { auction, catchingUp } = useFollowedAuction(listing, list);
  const { id, currency } = auction;
  const maximum = standingMaximum(auction);
  const badge = badgeOf(auction, { order, catchingUp });
  const price = order?.price ?? auction.highBid ?? auction.startBid;
  const open = auction.status === 'active';
  const photo = auction.photoUrls[0];
  return (
    <Row
      title={auction.title}
      leading={<Picture uri={photo && thumbnailUrl(photo)} className="h-20 w-20 rounded-xl" />}
      trailing={trailing ?? null}
      className="border-b border-divider"
      onPress={() =>
        order ? navigation.navigate('Order', { id: order.id }) : navigation.navigate('Listing', { id })
      }
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text tabular className="shrink font-bold">
          {formatMoney(price, currency)}
        </Text>
        {open && maximum !== null && (
          <Text variant="caption" tone="secondary" tabular>
            Your maximum {formatMoney(maximum, currency)}
          </Text>
        )}
      </View>
      <View className="mt-1 flex-row flex-wrap gap-1">
        {badge && <Tag {...badge} />}
        {open ? (
          <CountdownTag auction={auction} calm="neutral" />
        ) : (
          <Tag label={`Ended ${formatDay(auction.auctionEndsAt)}`} />
        )}
      </View>
    </Row>
  );
}
