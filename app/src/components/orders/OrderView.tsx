import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { forwardStep, type Party } from '@social-commerce/domain/orders/steps';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useOrderReviewsQuery } from '@/api/reviews';
import { OrderReviewPair } from '@/components/reviews/OrderReviewPair';
import { WriteReview } from '@/components/reviews/WriteReview';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useSession';
import { DELIVERY_LABELS } from '@/lib/listingLabels';

import { AskModerator } from './AskModerator';
import { CancelOrder } from './CancelOrder';
import { ChangeDeliverySheet } from './ChangeDeliverySheet';
import { Handover } from './Handover';
import { MeetingAdvice } from './MeetingAdvice';
import { NextStepButton } from './NextStepButton';
import { otherName, SETTLED_AT_HANDOVER, titleOf, totalOf } from './orderWords';
import { OrderTimeline } from './OrderTimeline';
import { OtherSide } from './OtherSide';
import { situationOf } from './situation';

export function OrderView({ order, role }: { order: Order; role: Party }): ReactElement {
  const navigation = useNavigation();
  const { abilities } = useMe();
  const reviews = useOrderReviewsQuery({ params: { id: order.id } }).currentData;
  const [changingDelivery, setChangingDelivery] = useState(false);
  const { listingId, status } = order;
  const openListing =
    listingId && !order.listingRemoved
      ? (): void => navigation.navigate('Listing', { id: listingId })
      : undefined;

  const decides = role === 'seller' && status === 'placed';
  const meetingIsNext = status === 'accepted' || status === 'ready';
  const handover = <Handover order={order} onChange={() => setChangingDelivery(true)} />;

  function nextStep(): ReactElement | null {
    if (decides) {
      return (
        <View className="flex-row items-start gap-3">
          <CancelOrder order={order} role={role} />
          <NextStepButton orders={[order]} role={role} className="flex-1" />
        </View>
      );
    }
    if (forwardStep(status, role)) return <NextStepButton orders={[order]} role={role} />;
    if (order.awaitsAddress) return <Button label="Add address" onPress={() => setChangingDelivery(true)} />;
    if (order.reviewBy)
      return <WriteReview orderId={order.id} name={otherName(order, role)} by={order.reviewBy} />;
    if (status === 'cancelled' && role === 'seller' && order.origin !== 'order' && openListing) {
      return <Button label="Sell this lot again" onPress={openListing} />;
    }
    return null;
  }
  const footer = nextStep();

  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        <Row
          title={titleOf(order)}
          subtitle={DELIVERY_LABELS[order.delivery] + (openListing ? '' : ' · No longer listed')}
          leading={
            <Picture uri={order.photoUrl && thumbnailUrl(order.photoUrl)} className="h-20 w-20 rounded-xl" />
          }
          onPress={openListing}
          className="-my-3 px-0"
        >
          <Text variant="strong" tabular className="font-bold">
            {totalOf([order])}
          </Text>
        </Row>
        <Notice {...situationOf(order, role)} />
        <View className="flex-row gap-3 px-3">
          <Icon name="payments" size={20} color="secondary" />
          <Text variant="small" tone="secondary" className="flex-1">
            {SETTLED_AT_HANDOVER}
          </Text>
        </View>
        {order.note ? (
          <Section
            title={order.isTrade ? 'Offered in exchange' : role === 'buyer' ? 'Your note' : "Buyer's note"}
            className="gap-1"
          >
            <Text selectable>{order.note}</Text>
          </Section>
        ) : null}
        {!abilities.meetUnadvised && meetingIsNext && <MeetingAdvice order={order} role={role} />}
        {meetingIsNext && handover}
        {reviews && <OrderReviewPair reviews={reviews} otherName={otherName(order, role)} />}
        <OrderTimeline order={order} />
        <OtherSide order={order} role={role} records={reviews} />
        {!meetingIsNext && status !== 'cancelled' && handover}
        {!decides && <CancelOrder order={order} role={role} />}
        <AskModerator order={order} role={role} />
      </ScrollView>
      {footer && <View className="border-t border-divider bg-page px-4 py-3">{footer}</View>}
      <ChangeDeliverySheet order={order} open={changingDelivery} onClose={() => setChangingDelivery(false)} />
    </>
  );
}
