import type { Store } from '@social-commerce/domain/stores/schemas';
import type { ReactElement } from 'react';
import { ListingEditor } from '@/components/stores/ListingEditor';
import { BLANK_LISTING, valuesForCopy, valuesOf } from '@/components/stores/listingValues';
import { StoreEditor } from '@/components/stores/StoreEditor';
import { WithOwnListing } from '@/components/stores/WithOwnListing';
import { WithOwnStore } from '@/components/stores/WithOwnStore';
import { FormHeader } from '@/components/ui/FormHeader';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { draftKey } from '@/redux/listingDraftsSlice';

export function ListingFormScreen({ route, navigation }: ScreenProps<'ListingForm'>): ReactElement {
  const origin = route.params ?? {};
  const sourceId = origin.editId ?? origin.copyId;
  const title = origin.editId ? 'Edit listing' : 'New listing';
  const header = <FormHeader title={title} />;
  const goBack = useGoBack();
  const toast = useToast();

  function onSaved(id: string): void {
    if (!origin.editId) return navigation.replace('Listing', { id });
    toast('Changes saved');
    goBack();
  }

  function editorFor({ currency }: Store): ReactElement {
    const common = { title, origin, onSaved };
    if (!sourceId) return <ListingEditor {...common} start={BLANK_LISTING} currency={currency} />;
    return (
      <WithOwnListing key={draftKey(origin)} id={sourceId} header={header}>
        {(listing) =>
          origin.editId ? (
            <ListingEditor
              {...common}
              start={valuesOf(listing)}
              currency={listing.currency}
              editing={listing}
            />
          ) : (
            <ListingEditor {...common} start={valuesForCopy(listing, currency)} currency={currency} />
          )
        }
      </WithOwnListing>
    );
  }

  return (
    <WithOwnStore header={header}>
      {(store) =>
        store ? (
          editorFor(store)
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
