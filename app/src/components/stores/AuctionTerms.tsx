import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { serverNow } from '@/api/serverClock';
import { FormAmount } from '@/components/forms/FormAmount';
import { formatDayAndClock } from '@/lib/dates';
import { DurationField } from './DurationField';
import type { ListingFormState } from './useListingForm';

interface Props {
  form: ListingFormState;
  currency: string;
  editing?: AuctionListing;
}

export function AuctionTerms({ form, currency, editing }: Props): ReactElement {
  const { auctionDays } = form.values;
  const start = editing
    ? Date.parse(editing.auctionEndsAt) - editing.auctionDays * millisecondsInDay
    : serverNow();
  const end = formatDayAndClock(start + auctionDays * millisecondsInDay);
  return (
    <>
      <FormAmount
        form={form}
        name="startBid"
        label="Starting bid"
        hint="There is no reserve, so start at the least that you would take."
        currency={currency}
      />
      <FormAmount
        form={form}
        name="buyNowPrice"
        label="Buy now price"
        placeholder="None"
        hint="Optional. It goes away at the first bid."
        currency={currency}
      />
      {!editing?.yardSaleId && (
        <DurationField
          value={auctionDays}
          onChange={(days) => form.set('auctionDays', days)}
          hint={`Ends ${editing ? end : `about ${end}`}. A bid in the last 2 minutes extends it.`}
          error={form.errorOf('auctionDays')}
        />
      )}
    </>
  );
}
