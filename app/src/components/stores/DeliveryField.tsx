import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useMe } from '@/hooks/useSession';
import { deliveryChoices } from './listingChoices';

interface Props {
  value: Delivery[];
  onChange: (options: Delivery[]) => void;
  error?: string;
}

export function DeliveryField({ value, onChange, error }: Props): ReactElement {
  const { options, hint } = deliveryChoices(useMe().abilities);

  function toggle(pressed: Delivery): void {
    onChange(value.includes(pressed) ? value.filter((option) => option !== pressed) : [...value, pressed]);
  }

  return (
    <FieldFrame label="Delivery" hint={hint} error={error}>
      <ChipGroup label="Delivery" options={options} value={value} onChange={toggle} />
    </FieldFrame>
  );
}
