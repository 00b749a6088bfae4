import type { InputOf } from '@social-commerce/domain/api/endpoint';
import { isFlagged } from '@social-commerce/domain/goods/flag';
import { MAX_NOTES } from '@social-commerce/domain/listings/changes';
import type { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { MAX_QUANTITY } from '@social-commerce/domain/listings/new-listing';
import type { Viewer } from '../access/viewer';
import { announceAuction } from '../auctions/interventions';
import { createOnce } from '../platform/create-once';
import { conflict, invalid } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { listingChanged } from '../search/listing-changed';
import { lockOwnListing, meets, offerOpen, requireNotEnded, wordingOf } from './own';
import { requireOldEnough, termsOf } from './terms';

type BodyOf<Name extends 'restock' | 'addNote'> = InputOf<(typeof listingEndpoints)[Name]>['body'];

/** It adds rather than sets, so an order accepted meanwhile still counts. */
export async function restock(
  tx: Tx,
  viewer: Viewer,
  id: string,
  { add, clientId }: BodyOf<'restock'>,
): Promise<void> {
  await createOnce(tx, { userId: viewer.id, route: `listings/${id}/restock`, clientId }, async () => {
    const listing = await lockOwnListing(tx, viewer, id);
    if (listing.type === 'auction')
      throw conflict('one_lot', 'An auction sells one lot. Relist or copy it instead.');
    requireOldEnough(viewer.abilities, termsOf(listing));
    const quantity = listing.quantity + add;
    if (quantity > MAX_QUANTITY) throw invalid('add', 'A listing can have at most 1,000,000 in stock.');
    await tx.db.updateTable('listings').set({ quantity, status: 'active' }).where('id', '=', id).execute();
    await listingChanged(tx, id);
  });
}

export async function addNote(
  tx: Tx,
  viewer: Viewer,
  id: string,
  { text, clientId }: BodyOf<'addNote'>,
): Promise<void> {
  await createOnce(tx, { userId: viewer.id, route: `listings/${id}/notes`, clientId }, async (noteId) => {
    const listing = await lockOwnListing(tx, viewer, id);
    if (listing.type !== 'auction')
      throw conflict('not_auction', 'Notes are for auctions. Edit the description instead.');
    requireNotEnded(tx, listing);
    const earlier = await wordingOf(tx, listing);
    if (earlier.notes.length >= MAX_NOTES)
      throw conflict('too_many_notes', `An auction can have at most ${MAX_NOTES} notes.`);

    const flagged = isFlagged({ ...earlier, texts: [...earlier.texts, text] }, earlier);
    // A teen may be among the bidders, and voiding that bid alone would mark them out.
    if (flagged && !listing.adults_only && listing.high_bid !== null)
      throw conflict(
        'terms_frozen',
        "This auction has bids, so a note can't add adult or banned goods to it. Reword the note, or cancel the auction.",
      );

    await tx.db
      .insertInto('listing_notes')
      .values({ id: noteId, listing_id: id, text, created_at: tx.now })
      .execute();
    await tx.db.updateTable('listings').set({ flagged }).where('id', '=', id).execute();
    await announceAuction(tx, id);
  });
}

export async function removeListing(tx: Tx, viewer: Viewer, id: string): Promise<void> {
  const listing = await lockOwnListing(tx, viewer, id);
  if (listing.status === 'active' && listing.high_bid !== null)
    throw conflict(
      'has_bids',
      "An auction with bids can't be removed. Cancel it with a reason, or let it end.",
    );
  if (await meets(tx, id, offerOpen(tx.now)))
    throw conflict(
      'offer_open',
      'A bidder is still deciding on your second chance offer. Wait for their answer.',
    );
  await tx.db.updateTable('listings').set({ status: 'removed' }).where('id', '=', id).execute();
  if (listing.type === 'auction') await announceAuction(tx, id);
}
