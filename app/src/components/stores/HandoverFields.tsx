import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { ReactElement } from 'react';
import { PinField } from '@/components/map/PinField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { deliveryChoices } from './listingChoices';

interface Handover {
  deliveryOptions: Delivery[];
  location: Pin | null;
}

/** How and where a buyer gets what is listed. */
export function HandoverFields<Values extends Handover>({
  form,
}: {
  form: SchemaForm<Values>;
}): ReactElement {
  const { options, hint } = deliveryChoices(useMe().abilities);
  const { deliveryOptions: chosen, location } = form.values;

  function toggle(pressed: Delivery): void {
    form.set(
      'deliveryOptions',
      chosen.includes(pressed) ? chosen.filter((option) => option !== pressed) : [...chosen, pressed],
    );
  }

  return (
    <>
      <FieldFrame label="Delivery" hint={hint} error={form.errorOf('deliveryOptions')}>
        <ChipGroup label="Delivery" options={options} value={chosen} onChange={toggle} />
      </FieldFrame>
      <PinField
        value={location}
        onChange={(pin) => form.set('location', pin)}
        error={form.errorOf('location')}
      />
    </>
  );
}
