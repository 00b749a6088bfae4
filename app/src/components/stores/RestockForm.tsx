import { restockSchema } from '@social-commerce/domain/listings/changes';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { useRestockListingMutation } from '@/api/listings';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';
import { readQuantity } from './listingValues';
import { stockLabel } from './stockLabel';

export function RestockForm({ listing, onDone }: { listing: Listing; onDone: () => void }): ReactElement {
  const [restock] = useRestockListingMutation();
  const toast = useToast();
  const form = useSchemaForm({
    schema: restockSchema,
    initialValues: { add: '1' },
    toInput: ({ add }) => ({ add: readQuantity(add) }),
    async onSubmit({ add }, { clientId }): Promise<void> {
      const restocked = await restock({ params: { id: listing.id }, body: { add, clientId } }).unwrap();
      toast(`Restocked: ${stockLabel(restocked)}`);
      onDone();
    },
  });
  return (
    <>
      <Text tone="secondary">
        {listing.title} · {stockLabel(listing)}
      </Text>
      <FormText
        form={form}
        name="add"
        label="How many more?"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <FormNotice form={form} />
      <Button label="Add to stock" onPress={form.submit} loading={form.submitting} />
    </>
  );
}
