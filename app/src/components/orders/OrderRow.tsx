import { useNavigation } from '@react-navigation/native';
import { formatMoney, toAmount, toCents } from '@social-commerce/domain/money/amount';
import type { Order } from '@social-commerce/domain/orders/schemas';
import type { OrderStatus } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';

const STATUS_TAGS: Record<OrderStatus, { label: string; tone: TagTone }> = {
  placed: { label: 'Placed', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'accent' },
  ready: { label: 'Ready', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function OrderRow({ order, buying }: { order: Order; buying: boolean }): ReactElement {
  const navigation = useNavigation();
  const { listingId } = order;
  const otherParty = (buying ? order.seller : order.buyer)?.displayName ?? 'a deleted account';
  const total = toAmount(toCents(order.unitPrice) * order.qty);
  return (
    <Row
      title={order.qty > 1 ? `${order.qty} × ${order.title}` : order.title}
      subtitle={`${buying ? 'From' : 'To'} ${otherParty} · ${formatDay(order.createdAt)}`}
      leading={<Picture uri={order.photoUrl} className="h-16 w-16 rounded-xl" />}
      onPress={listingId ? (): void => navigation.navigate('Listing', { id: listingId }) : undefined}
    >
      <View className="flex-row flex-wrap items-center gap-2 pt-1">
        <Text variant="strong" tabular>
          {formatMoney(total, order.currency)}
        </Text>
        <Tag {...STATUS_TAGS[order.status]} />
      </View>
    </Row>
  );
}
