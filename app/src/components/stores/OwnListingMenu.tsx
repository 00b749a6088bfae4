import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';
import { newClientId } from '@/api/clientId';
import { useRelistListingMutation, useRemoveListingMutation } from '@/api/listings';
import { usePromoteAction } from '@/components/promotions/usePromoteAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/redux/hooks';
import { listingDraftDropped } from '@/redux/listingDraftsSlice';
import { RestockForm } from './RestockForm';

interface Props {
  listing: Listing;
  open: boolean;
  onClose: () => void;
  onRemoved?: () => void;
}

/** All that a seller can do with one listing. */
export function OwnListingMenu({ listing, open, onClose, onRemoved }: Props): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const promote = usePromoteAction();
  const dispatch = useAppDispatch();
  const [removeListing] = useAction(useRemoveListingMutation(), { success: 'Listing removed' });
  const [relistListing] = useAction(useRelistListingMutation(), { success: 'Relisted' });
  const [restocking, setRestocking] = useState(false);
  const { id } = listing;
  const takingBids = listing.type === 'auction' && listing.status === 'active' && listing.highBid !== null;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: 'Remove this listing?',
      message: `“${listing.title}” leaves your store for good. Orders already placed carry on.`,
      confirmLabel: 'Remove listing',
      destructive: true,
    });
    if (!sure || !(await removeListing({ params: { id } }))) return;
    dispatch(listingDraftDropped({ editId: id }));
    onRemoved?.();
  }

  async function relist(): Promise<void> {
    const relisted = await relistListing({ params: { id }, body: { clientId: newClientId() } });
    if (relisted) navigation.navigate('Listing', { id: relisted.data.id });
  }

  return (
    <>
      <ActionSheet
        open={open}
        onClose={onClose}
        title={listing.title}
        actions={[
          listing.status !== 'ended' && {
            label: takingBids ? 'Add photos' : 'Edit',
            icon: takingBids ? 'add-a-photo' : 'edit',
            onPress: () => navigation.navigate('ListingForm', { editId: id }),
          },
          listing.status === 'active' && promote('listing', id),
          listing.type !== 'auction' && {
            label: 'Restock',
            icon: 'inventory',
            onPress: () => setRestocking(true),
          },
          listing.canRelist === true && {
            label: 'Relist',
            description: 'Runs again now, on the same terms.',
            icon: 'replay',
            onPress: () => void relist(),
          },
          {
            label: 'Copy',
            description: 'Starts a new listing from this one.',
            icon: 'content-copy',
            onPress: () => navigation.navigate('ListingForm', { copyId: id }),
          },
          !takingBids && {
            label: 'Remove',
            icon: 'delete-outline',
            destructive: true,
            onPress: () => void remove(),
          },
        ]}
      />
      <Sheet open={restocking} onClose={() => setRestocking(false)} title="Restock">
        <RestockForm listing={listing} onDone={() => setRestocking(false)} />
      </Sheet>
    </>
  );
}
