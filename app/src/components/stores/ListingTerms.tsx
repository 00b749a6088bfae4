import type { ListingType } from '@social-commerce/domain/listings/kinds';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { FormAmount } from '@/components/forms/FormAmount';
import { FormText } from '@/components/forms/FormText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useMe } from '@/hooks/useSession';
import { AuctionTerms } from './AuctionTerms';
import { typeChoices } from './listingChoices';
import type { ListingFormState } from './useListingForm';

const TYPE_HINTS: Record<ListingType, string> = {
  sale: 'Buyers order at your price, and pay you at handover.',
  trade: 'People offer something in exchange, and you choose.',
  auction: 'The highest bid wins, and pays you at handover.',
  free: 'People ask for it, and you choose who gets it.',
};

interface Props {
  form: ListingFormState;
  currency: string;
  editing?: Listing;
}

/** The type of listing, and the fields that depend on it. */
export function ListingTerms({ form, currency, editing }: Props): ReactElement {
  const { type } = form.values;
  const types = typeChoices(useMe().abilities);
  if (editing?.type === 'auction') return <AuctionTerms form={form} currency={currency} editing={editing} />;

  return (
    <>
      <FieldFrame
        label="Type"
        hint={`${TYPE_HINTS[type]} ${types.hint ?? ''}`.trim()}
        error={form.errorOf('type')}
      >
        <ChipGroup
          label="Type"
          options={types.options.filter(({ value }) => !editing || value !== 'auction')}
          value={type}
          onChange={(next) => form.set('type', next)}
        />
      </FieldFrame>
      {type === 'sale' && <FormAmount form={form} name="price" label="Price" currency={currency} />}
      {type === 'auction' ? (
        <AuctionTerms form={form} currency={currency} />
      ) : (
        <FormText
          form={form}
          name="quantity"
          label="Quantity"
          hint={editing && '0 marks it as sold out.'}
          inputMode="numeric"
        />
      )}
    </>
  );
}
