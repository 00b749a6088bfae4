import type { Category, Delivery, ListingType } from '@social-commerce/domain/listings/kinds';
import {
  newListingSchema,
  type AUCTION_DAYS,
  type NewListing,
} from '@social-commerce/domain/listings/new-listing';
import type { Listing } from '@social-commerce/domain/listings/schemas';

import { useCreateListingMutation } from '@/api/listings';
import { discardPhotos, uploadPhotos, type Photo } from '@/components/media/photos';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

interface ListingValues {
  photos: Photo[];
  type: ListingType;
  title: string;
  description: string;
  category: Category | undefined;
  price: string;
  startBid: string;
  auctionDays: (typeof AUCTION_DAYS)[number];
  quantity: string;
  deliveryOptions: Delivery[];
}

export type ListingFormState = SchemaForm<ListingValues>;

const BLANK_LISTING: ListingValues = {
  photos: [],
  type: 'sale',
  title: '',
  description: '',
  category: undefined,
  price: '',
  startBid: '',
  auctionDays: 3,
  quantity: '1',
  deliveryOptions: ['pickup'],
};

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** Anything but a whole number stays text, which the schema then refuses. */
function readQuantity(typed: string): number | string {
  return WHOLE_NUMBER.test(typed.trim()) ? Number(typed.replace(/\D/g, '')) : typed;
}

function saysTheSame(listing: Listing, sent: NewListing): boolean {
  const published = new Map<string, unknown>(Object.entries(listing));
  const spelled = (value: unknown): string => String(Array.isArray(value) ? [...value].sort() : value);
  return Object.entries(sent).every(
    ([field, value]) => value === undefined || spelled(value) === spelled(published.get(field)),
  );
}

export function useListingForm(currency: string, onCreated: (id: string) => void): ListingFormState {
  const [createListing] = useCreateListingMutation();
  const toast = useToast();
  const form = useSchemaForm({
    schema: newListingSchema,
    initialValues: BLANK_LISTING,
    amounts: ['price', 'startBid'],
    currency,
    toInput: (values) => ({
      ...values,
      quantity: values.type === 'auction' ? 1 : readQuantity(values.quantity),
    }),
    async onSubmit(body, { clientId, values }): Promise<void> {
      const photoUrls = await uploadPhotos(values.photos);
      const sent = { ...body, photoUrls };
      const listing = await createListing({ body: { ...sent, clientId } }).unwrap();
      // A try whose answer was lost may have gone through, and then that is the one that stands.
      if (!saysTheSame(listing, sent))
        toast('Your earlier try was published, without your latest changes.', 'danger');
      allowLeaving();
      onCreated(listing.id);
      discardPhotos(values.photos);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  return form;
}
