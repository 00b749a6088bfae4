import type { ReactElement } from 'react';

import { ListingEditor } from '@/components/stores/ListingEditor';
import { StoreEditor } from '@/components/stores/StoreEditor';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { FormHeader } from '@/components/ui/FormHeader';
import type { ScreenProps } from '@/navigation/types';

export function ListingFormScreen({ navigation }: ScreenProps<'ListingForm'>): ReactElement {
  return (
    <WithOwnStore header={<FormHeader title="New listing" />}>
      {(store) =>
        store ? (
          <ListingEditor
            currency={store.currency}
            onCreated={(id) => navigation.replace('Listing', { id })}
          />
        ) : (
          <StoreEditor
            store={null}
            introduction="Listings belong to a store. Name yours, and your listing comes next."
          />
        )
      }
    </WithOwnStore>
  );
}
