import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { forwardStep, type Party } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';

import { otherName, STATUS_TAGS, titleOf, totalOf } from './orderWords';

export function OrderRow({ order, role }: { order: Order; role: Party }): ReactElement {
  const navigation = useNavigation();
  const yourTurn = order.awaitsAddress ? role === 'buyer' : forwardStep(order.status, role) !== undefined;
  const day = formatDay(order.createdAt).replaceAll(' ', '\u00A0');
  return (
    <Row
      title={titleOf(order)}
      subtitle={`${role === 'buyer' ? 'From' : 'To'} ${otherName(order, role)} · ${day}`}
      leading={
        <Picture uri={order.photoUrl && thumbnailUrl(order.photoUrl)} className="h-16 w-16 rounded-xl" />
      }
      onPress={() => navigation.navigate('Order', { id: order.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <Text variant="strong" tabular>
          {totalOf([order])}
        </Text>
        <Tag {...STATUS_TAGS[order.status]} />
        {(yourTurn || order.reviewBy !== null) && (
          <Text variant="caption" tone="accent" className="font-semibold">
            {yourTurn ? 'Your turn' : 'Review it'}
          </Text>
        )}
      </View>
    </Row>
  );
}
