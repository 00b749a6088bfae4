import type { Abilities } from '@social-commerce/domain/age/policy';
import { ADULT_CATEGORIES } from '@social-commerce/domain/listings/kinds';
import type { NewListing } from '@social-commerce/domain/listings/new-listing';
import { publicCoordinate } from '@social-commerce/domain/listings/pin';
import { toCents } from '@social-commerce/domain/money/amount';

import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { after, DAY } from '../platform/clock';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';

function requireOldEnough(abilities: Abilities, listing: NewListing): void {
  if (listing.type === 'auction' && !abilities.createAuctions)
    throw forbidden('adults_only', 'You must be 18 or older to create an auction.');
  if (!abilities.useDelivery && listing.deliveryOptions.some((option) => option !== 'pickup'))
    throw forbidden('adults_only', 'You must be 18 or older to offer delivery or shipping. Choose pickup.');
  if (!abilities.seeAdultGoods && ADULT_CATEGORIES.includes(listing.category))
    throw forbidden('adults_only', 'You must be 18 or older to list in this category.');
}

/** Returns the listing's id. */
export function createListing(tx: Tx, viewer: Viewer, listing: NewListing): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: 'listings', clientId: listing.clientId }, async (id) => {
    requireOldEnough(viewer.abilities, listing);
    const store = await tx.db
      .selectFrom('stores')
      .select(['id', 'currency'])
      .where('owner_id', '=', viewer.id)
      .executeTakeFirstOrThrow(() => conflict('no_store', 'Open your store before you list something.'));
    const { location, photoUrls } = listing;
    await requireOwnUploads(tx.db, {
      ownerId: viewer.id,
      kind: 'image',
      field: 'photoUrls',
      urls: photoUrls,
    });
    await tx.db
      .insertInto('listings')
      .values({
        id,
        store_id: store.id,
        seller_id: viewer.id,
        title: listing.title,
        description: listing.description,
        photo_urls: photoUrls,
        category: listing.category,
        type: listing.type,
        currency: store.currency,
        quantity: listing.quantity,
        delivery_options: [...new Set(listing.deliveryOptions)],
        created_at: tx.now,
        ...(location && {
          exact_lat: location.lat,
          exact_lng: location.lng,
          public_lat: publicCoordinate(location.lat),
          public_lng: publicCoordinate(location.lng),
          location_label: location.label,
        }),
        ...(listing.type === 'sale' && { price: toCents(listing.price) }),
        ...(listing.type === 'auction' && {
          start_bid: toCents(listing.startBid),
          auction_days: listing.auctionDays,
          auction_ends_at: after(tx.now, listing.auctionDays * DAY),
        }),
      })
      .execute();
  });
}
