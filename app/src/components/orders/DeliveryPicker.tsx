import type { Delivery } from '@social-commerce/domain/listings/kinds';
import { MAX_ADDRESS_LENGTH } from '@social-commerce/domain/orders/schemas';
import type { ReactElement } from 'react';

import { FormText } from '@/components/forms/FormText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { DELIVERY_LABELS } from '@/lib/listingLabels';

import type { DeliveryValues } from './deliveryForm';

interface Props<Values> {
  form: SchemaForm<Values>;
  choices: readonly Delivery[];
}

export function DeliveryPicker<Values extends DeliveryValues>({
  form,
  choices,
}: Props<Values>): ReactElement {
  const { delivery } = form.values;
  const hint =
    delivery === 'pickup'
      ? 'You see where to collect it once the seller accepts.'
      : 'Agree any fee in the chat.';
  return (
    <>
      <FieldFrame label="How you get it" hint={hint} error={form.errorOf('delivery')}>
        <ChipGroup
          label="How you get it"
          options={choices.map((value) => ({ value, label: DELIVERY_LABELS[value] }))}
          value={delivery}
          onChange={(next) => form.set('delivery', next as Values['delivery'])}
        />
      </FieldFrame>
      {delivery !== 'pickup' && (
        <FormText
          form={form}
          name="shippingAddress"
          label="Delivery address"
          hint="Only the seller sees it."
          autoComplete="street-address"
          multiline
          maxCharacters={MAX_ADDRESS_LENGTH}
        />
      )}
    </>
  );
}
