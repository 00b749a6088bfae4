import { changesBetween } from '@social-commerce/domain/listings/changes';
import { editedListingSchema, type NewListing } from '@social-commerce/domain/listings/new-listing';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useState } from 'react';
import { useCreateListingMutation, useEditListingMutation } from '@/api/listings';
import { useConfirm } from '@/hooks/useConfirm';

/** Resolves to the listing's id, or to undefined when the seller wants these terms kept as another listing. */
type Save = (terms: NewListing, clientId: string) => Promise<string | undefined>;

function termsOf(listing: Listing): NewListing {
  // A lot that was sold has no stock left, but its terms are still for one.
  return editedListingSchema.parse(listing.type === 'auction' ? { ...listing, quantity: 1 } : listing);
}

/** Publishes a new listing, or saves changes to `editing`. */
export function useSaveListing(editing: Listing | undefined): Save {
  const [create] = useCreateListingMutation();
  const [edit] = useEditListingMutation();
  const confirm = useConfirm();
  // Only what differs from the listing as it was opened is sent, so stock sold meanwhile stays sold.
  const [opened] = useState(editing);

  return async (terms, clientId) => {
    const listing = opened ?? (await create({ body: { ...terms, clientId } }).unwrap());
    const changes = changesBetween(termsOf(listing), terms);
    if (Object.keys(changes).length === 0) return listing.id;

    // A new listing differs only when an earlier try, whose answer was lost, went through.
    const wanted =
      opened !== undefined ||
      (await confirm({
        title: 'Your earlier try was published',
        message: `“${listing.title}” is already in your store. Update it, or go back and publish this as a second listing.`,
        confirmLabel: 'Update it',
        cancelLabel: 'Go back',
      }));
    if (!wanted) return undefined;
    await edit({ params: { id: listing.id }, body: changes }).unwrap();
    return listing.id;
  };
}
