import { useNavigation } from '@react-navigation/native';
import type { ThreadOrder } from '@social-commerce/domain/chat/schemas';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';

import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';

import { orderLine } from './orderLine';

/** The product banner of an order's thread. */
export function OrderStrip({ order }: { order: ThreadOrder }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      title={order.title}
      subtitle={orderLine(order)}
      leading={
        <Picture uri={order.photoUrl && thumbnailUrl(order.photoUrl)} className="h-11 w-11 rounded-lg" />
      }
      onPress={() => navigation.navigate('Order', { id: order.id }, { pop: true })}
      className="border-b border-divider bg-card"
    />
  );
}
