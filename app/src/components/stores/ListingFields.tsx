import { MAX_TITLE_LENGTH } from '@social-commerce/domain/listings/new-listing';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/FormText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useSession';
import { BannedGoodsNotice } from './BannedGoodsNotice';
import { GoodsWarning } from './GoodsWarning';
import { HandoverFields } from './HandoverFields';
import { categoryChoices } from './listingChoices';
import { ListingTerms } from './ListingTerms';
import type { ListingFormState } from './useListingForm';

interface Props {
  form: ListingFormState;
  currency: string;
  editing?: Listing;
}

export function ListingFields({ form, currency, editing }: Props): ReactElement {
  const { title, description, category } = form.values;
  const categories = categoryChoices(useMe().abilities);
  return (
    <>
      <Section title="What it is">
        <FormText form={form} name="title" label="Title" maxCharacters={MAX_TITLE_LENGTH} />
        <FormText
          form={form}
          name="description"
          label="Description"
          placeholder="Condition, size and any faults"
          multiline
        />
        <GoodsWarning category={category} title={title} description={description} />
        <FieldFrame label="Category" hint={categories.hint} error={form.errorOf('category')}>
          <ChipGroup
            label="Category"
            options={categories.options}
            value={category}
            onChange={(next) => form.set('category', next)}
          />
        </FieldFrame>
      </Section>
      <Section title="The deal">
        <ListingTerms form={form} currency={currency} editing={editing} />
      </Section>
      <Section title="Handover">
        <HandoverFields form={form} />
      </Section>
      <BannedGoodsNotice />
    </>
  );
}
