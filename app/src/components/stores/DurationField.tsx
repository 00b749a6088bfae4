import { AUCTION_DAYS, type AuctionDays } from '@social-commerce/domain/listings/new-listing';
import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { plural } from '@/lib/plural';

const DURATIONS = AUCTION_DAYS.map((days) => ({ value: days, label: plural(days, 'day') }));

interface Props {
  value: AuctionDays;
  onChange: (days: AuctionDays) => void;
  /** Says when it ends. */
  hint: string;
  error?: string;
}

export function DurationField({ value, onChange, hint, error }: Props): ReactElement {
  return (
    <FieldFrame label="Duration" hint={hint} error={error}>
      <ChipGroup label="Duration" options={DURATIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
