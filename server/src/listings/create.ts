import { isFlagged } from '@social-commerce/domain/goods/flag';
import type { NewListing } from '@social-commerce/domain/listings/new-listing';
import type { Viewer } from '../access/viewer';
import { requireOwnUploads } from '../media/uploads';
import { after, DAY } from '../platform/clock';
import { createOnce } from '../platform/create-once';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { listingChanged } from '../search/listing-changed';
import { columnsOf, requireOldEnough } from './terms';

interface Placement {
  yardSaleId?: string;
  /** An auction's end, in place of the one that its days give. */
  endsAt?: Date;
  /** In place of the store's. */
  currency?: string;
  /** In place of what its words give, for words that a moderator may have judged already. */
  flagged?: boolean;
}

export async function insertListing(
  tx: Tx,
  viewer: Viewer,
  id: string,
  terms: NewListing,
  { yardSaleId, endsAt, currency, flagged }: Placement,
): Promise<void> {
  requireOldEnough(viewer.abilities, terms);
  const store = await tx.db
    .selectFrom('stores')
    .select(['id', 'currency'])
    .where('owner_id', '=', viewer.id)
    .executeTakeFirstOrThrow(() => conflict('no_store', 'Open your store before you list something.'));
  await requireOwnUploads(tx.db, {
    ownerId: viewer.id,
    kind: 'image',
    field: 'photoUrls',
    urls: terms.photoUrls,
  });

  await tx.db
    .insertInto('listings')
    .values({
      ...columnsOf(terms),
      id,
      store_id: store.id,
      seller_id: viewer.id,
      currency: currency ?? store.currency,
      auction_ends_at: terms.type === 'auction' ? (endsAt ?? after(tx.now, terms.auctionDays * DAY)) : null,
      yard_sale_id: yardSaleId,
      flagged: flagged ?? isFlagged({ category: terms.category, texts: [terms.title, terms.description] }),
      created_at: tx.now,
    })
    .execute();
  await listingChanged(tx, id);
}

/** Returns the listing's id. */
export function createListing(
  tx: Tx,
  viewer: Viewer,
  terms: NewListing,
  placement: Placement = {},
): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: 'listings', clientId: terms.clientId }, (id) =>
    insertListing(tx, viewer, id, terms, placement),
  );
}
