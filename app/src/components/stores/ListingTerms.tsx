import { AUCTION_DAYS } from '@social-commerce/domain/listings/new-listing';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { serverNow } from '@/api/serverClock';
import { FormAmount } from '@/components/forms/FormAmount';
import { FormText } from '@/components/forms/FormText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { formatDayAndClock } from '@/lib/dates';
import { plural } from '@/lib/plural';

import type { ListingFormState } from './useListingForm';

const DURATIONS = AUCTION_DAYS.map((days) => ({ value: days, label: plural(days, 'day') }));

/** The fields that depend on the type of listing. */
export function ListingTerms({ form, currency }: { form: ListingFormState; currency: string }): ReactElement {
  const { type, auctionDays } = form.values;
  if (type !== 'auction') {
    return (
      <>
        {type === 'sale' && <FormAmount form={form} name="price" label="Price" currency={currency} />}
        <FormText form={form} name="quantity" label="Quantity" inputMode="numeric" />
      </>
    );
  }

  const end = formatDayAndClock(serverNow() + auctionDays * millisecondsInDay);
  return (
    <>
      <FormAmount form={form} name="startBid" label="Starting bid" currency={currency} />
      <FieldFrame
        label="Duration"
        hint={`Ends about ${end}. A bid in the last 2 minutes extends it.`}
        error={form.errorOf('auctionDays')}
      >
        <ChipGroup
          label="Duration"
          options={DURATIONS}
          value={auctionDays}
          onChange={(days) => form.set('auctionDays', days)}
        />
      </FieldFrame>
    </>
  );
}
