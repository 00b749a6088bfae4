import { newListingSchema } from '@social-commerce/domain/listings/new-listing';
import { lotEndMs, type NewYardSale } from '@social-commerce/domain/yard-sales/new-yard-sale';

import type { Viewer } from '../access/viewer';
import { createListing } from '../listings/create';
import { createOnce } from '../platform/create-once';
import { Failure, invalid } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';

/** Among thirty lots, a refusal is no use unless it says which. */
function aboutLot(thrown: unknown, index: number): unknown {
  if (!(thrown instanceof Failure) || thrown.status !== 422) return thrown;
  const field = thrown.detail.fields?.photoUrls ? 'photoUrl' : 'title';
  return invalid(`lots.${index}.${field}`, `Lot ${index + 1}: ${thrown.message}`, thrown.detail.code);
}

/** Each lot is an ordinary auction, made under the same rules. Returns the id that they share. */
export function createYardSale(
  tx: Tx,
  viewer: Viewer,
  { lots, clientId, ...shared }: NewYardSale,
): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: 'yard-sales', clientId }, async (yardSaleId) => {
    for (const [index, { photoUrl, ...lot }] of lots.entries()) {
      const auction = newListingSchema.parse({
        ...shared,
        ...lot,
        type: 'auction',
        category: 'other',
        photoUrls: photoUrl ? [photoUrl] : [],
      });
      const endsAt = new Date(lotEndMs(tx.now.getTime(), shared.auctionDays, index));
      await createListing(tx, viewer, auction, { yardSaleId, endsAt }).catch((thrown: unknown) => {
        throw aboutLot(thrown, index);
      });
    }
  });
}
