import { useNavigation } from '@react-navigation/native';
import type { HistoryBid } from '@social-commerce/domain/auctions/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';
import { classes } from '@/lib/classes';
import { formatDayAndClock } from '@/lib/dates';

export function BidRow({ bid, currency }: { bid: HistoryBid; currency: string }): ReactElement {
  const navigation = useNavigation();
  const { bidder, withdrawn } = bid;
  const mine = bid.bidderId === useMe().id;
  const alias = `Bidder ${bid.bidderNumber}`;
  return (
    <Row
      title={bidder ? `${mine ? 'You' : bidder.displayName} (${alias})` : alias}
      subtitle={formatDayAndClock(bid.createdAt)}
      leading={
        <Avatar size={40} name={bidder?.displayName ?? String(bid.bidderNumber)} uri={bidder?.avatarUrl} />
      }
      className="border-b border-divider"
      onPress={bidder && !mine ? (): void => navigation.navigate('Profile', { id: bidder.id }) : undefined}
      trailing={
        <View className="items-end gap-1">
          <Text
            variant="strong"
            tabular
            tone={withdrawn ? 'secondary' : 'primary'}
            className={classes(withdrawn && 'line-through')}
          >
            {formatMoney(bid.amount, currency)}
          </Text>
          {withdrawn && <Tag tone="warning" label="Withdrawn" className="self-end" />}
        </View>
      }
    >
      {!withdrawn && bid.price !== bid.amount && (
        <Text variant="caption" tone="secondary">
          Auto-bid reply: {formatMoney(bid.price, currency)}
        </Text>
      )}
    </Row>
  );
}
