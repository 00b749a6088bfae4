import type { Order } from '@social-commerce/domain/orders/schemas';
import type { ReactElement } from 'react';

import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { DELIVERY_LABELS } from '@/lib/listingLabels';

import { placeOf } from './meetingPlan';

function describe(order: Order): string {
  if (order.delivery !== 'pickup') return order.shippingAddress ?? 'No address is shown.';
  if (!order.location && !order.canChat) return 'No place is shown.';
  if (!order.location) return 'There is no pin. Agree on a public place in the chat.';
  if (order.locationIsExact) return `Exact pin: ${placeOf(order)}`;
  return `Near ${order.location.label || 'here'}. The exact pin shows once the seller accepts.`;
}

export function Handover({ order, onChange }: { order: Order; onChange: () => void }): ReactElement {
  const canChange = !order.awaitsAddress && order.deliveryChoices.some((choice) => choice !== 'pickup');
  return (
    <Section title={DELIVERY_LABELS[order.delivery]} className="gap-3">
      {order.location && <PinMap pin={order.location} exact={order.locationIsExact} />}
      <Text selectable>{order.awaitsAddress ? 'No address yet.' : describe(order)}</Text>
      {canChange && <Button label="Change delivery" variant="secondary" onPress={onChange} />}
    </Section>
  );
}
