import type { Delivery } from '@social-commerce/domain/listings/kinds';
import { MAX_LISTING_PHOTOS } from '@social-commerce/domain/listings/new-listing';
import type { ReactElement } from 'react';

import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { PhotosField } from '@/components/media/PhotosField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormHeader } from '@/components/ui/FormHeader';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useSession';

import { categoryChoices, deliveryChoices, typeChoices } from './listingChoices';
import { ListingTerms } from './ListingTerms';
import { useListingForm } from './useListingForm';

interface Props {
  currency: string;
  onCreated: (id: string) => void;
}

export function ListingEditor({ currency, onCreated }: Props): ReactElement {
  const { abilities } = useMe();
  const form = useListingForm(currency, onCreated);
  const { photos, type, category, deliveryOptions } = form.values;
  const types = typeChoices(abilities);
  const categories = categoryChoices(abilities);
  const deliveries = deliveryChoices(abilities);

  function toggleDelivery(pressed: Delivery): void {
    const others = deliveryOptions.filter((option) => option !== pressed);
    form.set('deliveryOptions', deliveryOptions.includes(pressed) ? others : [...others, pressed]);
  }

  return (
    <Screen
      scroll
      header={<FormHeader title="New listing" />}
      footer={
        <>
          <FormNotice form={form} />
          <Button label="Publish listing" onPress={form.submit} loading={form.submitting} />
        </>
      }
    >
      <PhotosField
        label="Photos"
        max={MAX_LISTING_PHOTOS}
        value={photos}
        onChange={(next) => form.set('photos', next)}
      />
      <FieldFrame label="Type" hint={types.hint} error={form.errorOf('type')}>
        <ChipGroup
          label="Type"
          options={types.options}
          value={type}
          onChange={(next) => form.set('type', next)}
        />
      </FieldFrame>
      <FormText form={form} name="title" label="Title" />
      <FormText
        form={form}
        name="description"
        label="Description"
        placeholder="Condition, size and any faults"
        multiline
      />
      <FieldFrame label="Category" hint={categories.hint} error={form.errorOf('category')}>
        <ChipGroup
          label="Category"
          options={categories.options}
          value={category}
          onChange={(next) => form.set('category', next)}
        />
      </FieldFrame>
      <ListingTerms form={form} currency={currency} />
      <FieldFrame label="Delivery" hint={deliveries.hint} error={form.errorOf('deliveryOptions')}>
        <ChipGroup
          label="Delivery"
          options={deliveries.options}
          value={deliveryOptions}
          onChange={toggleDelivery}
        />
      </FieldFrame>
      <Notice icon="block" message="Firearms, drugs, tobacco and vapes are banned." />
    </Screen>
  );
}
