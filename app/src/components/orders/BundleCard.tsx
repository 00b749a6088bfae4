import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Order } from '@social-commerce/domain/orders/schemas';
import type { Party } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/plural';

import { NextStepButton } from './NextStepButton';
import { otherName, STATUS_TAGS, totalOf } from './orderWords';

/** One buyer's wins from one yard sale, with one button that moves them all forward. */
export function BundleCard({ orders, role }: { orders: [Order, ...Order[]]; role: Party }): ReactElement {
  const navigation = useNavigation();
  const [first] = orders;
  return (
    <Card className="mx-4 my-2 gap-0">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">Yard sale · {plural(orders.length, 'lot')}</Text>
        <Tag {...STATUS_TAGS[first.status]} />
      </View>
      <Text variant="small" tone="secondary" className="pb-1">
        {role === 'buyer' ? 'From' : 'To'} {otherName(first, role)}
      </Text>
      {orders.map((order) => (
        <Row
          key={order.id}
          title={order.title}
          subtitle={order.awaitsAddress ? `${totalOf([order])} · No address yet` : totalOf([order])}
          leading={
            <Picture uri={order.photoUrl && thumbnailUrl(order.photoUrl)} className="h-11 w-11 rounded-lg" />
          }
          onPress={() => navigation.navigate('Order', { id: order.id })}
          className="px-0"
        />
      ))}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2 border-t border-divider pt-3">
        <Text tone="secondary">Total</Text>
        <Text variant="subheading" tabular>
          {totalOf(orders)}
        </Text>
      </View>
      <NextStepButton orders={orders} role={role} className="pt-3" />
    </Card>
  );
}
