import { deliveryChoiceSchema, type Order } from '@social-commerce/domain/orders/schemas';
import type { ReactElement } from 'react';

import { useChangeOrderDeliveryMutation } from '@/api/orders';
import { FormNotice } from '@/components/forms/FormNotice';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { withoutUnusedAddress, withTerms } from './deliveryForm';
import { DeliveryPicker } from './DeliveryPicker';

interface Props {
  order: Order;
  open: boolean;
  onClose: () => void;
}

export function ChangeDeliverySheet({ order, open, onClose }: Props): ReactElement {
  const [changeDelivery] = useChangeOrderDeliveryMutation();
  const form = useSchemaForm({
    schema: withTerms(deliveryChoiceSchema, { type: 'auction', deliveryOptions: order.deliveryChoices }),
    initialValues: { delivery: order.delivery, shippingAddress: order.shippingAddress ?? '' },
    toInput: withoutUnusedAddress,
    onSubmit: async (body) => {
      await changeDelivery({ params: { id: order.id }, body }).unwrap();
      onClose();
    },
  });
  return (
    <Sheet open={open && order.deliveryChoices.length > 0} onClose={onClose} title="Delivery">
      <DeliveryPicker form={form} choices={order.deliveryChoices} />
      {order.yardSaleId !== null && (
        <Text variant="small" tone="secondary">
          This also covers your other lots from this yard sale that are not accepted yet.
        </Text>
      )}
      <FormNotice form={form} />
      <Button label="Save" loading={form.submitting} onPress={form.submit} />
    </Sheet>
  );
}
