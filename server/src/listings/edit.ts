import { fieldProblems } from '@social-commerce/domain/api/errors';
import { isFlagged } from '@social-commerce/domain/goods/flag';
import { changesBetween, type ListingChanges } from '@social-commerce/domain/listings/changes';
import { editedListingSchema, type NewListing } from '@social-commerce/domain/listings/new-listing';
import type { Viewer } from '../access/viewer';
import { announceAuction } from '../auctions/interventions';
import { requireOwnUploads } from '../media/uploads';
import { cancelPlacedFor } from '../orders/cancel';
import { announcePinMoved } from '../orders/pin-moved';
import { after, DAY, HOUR } from '../platform/clock';
import { conflict, invalid, invalidFields } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { listingChanged } from '../search/listing-changed';
import { lockOwnListing, requireNotEnded, wordingOf } from './own';
import { columnsOf, requireOldEnough, termsOf, type StoredListing } from './terms';

function applyChanges(before: NewListing, changes: ListingChanges): NewListing {
  if (changes.type && (changes.type === 'auction') !== (before.type === 'auction'))
    throw conflict('type_fixed', "A listing can't become an auction, or stop being one. Copy it instead.");
  const edited = editedListingSchema.safeParse({ ...before, ...changes });
  if (!edited.success) throw invalidFields(fieldProblems(edited.error));

  // Refused rather than dropped, so that no seller believes in a price that isn't there.
  const stray = Object.entries(changes).find(([field, value]) => value !== null && !(field in edited.data));
  if (stray) throw invalid(stray[0], "This type of listing doesn't have that.");
  return edited.data;
}

function requireOnlyMorePhotos(before: NewListing, edited: NewListing): void {
  const photosKept = before.photoUrls.every((url, index) => edited.photoUrls[index] === url);
  const others = Object.keys(changesBetween(before, edited)).filter((field) => field !== 'photoUrls');
  if (!photosKept || others.length > 0)
    throw conflict('terms_frozen', 'This auction has bids, so you can only add notes and photos.');
}

/** A new duration counts from the auction's start. */
function endOf(tx: Tx, listing: StoredListing, edited: NewListing): Date | null {
  const { auction_ends_at: end, auction_days: days } = listing;
  if (edited.type !== 'auction' || end === null || days === null || edited.auctionDays === days) return end;
  if (listing.yard_sale_id)
    throw invalid('auctionDays', "The lots of a yard sale share the sale's duration.");
  const moved = after(end, (edited.auctionDays - days) * DAY);
  if (moved < after(tx.now, HOUR))
    throw invalid('auctionDays', 'That would leave less than an hour. Choose a longer duration.');
  return moved;
}

export async function editListing(
  tx: Tx,
  viewer: Viewer,
  id: string,
  changes: ListingChanges,
): Promise<void> {
  const listing = await lockOwnListing(tx, viewer, id);
  const before = termsOf(listing);
  requireOldEnough(viewer.abilities, { ...before, ...changes });
  requireNotEnded(tx, listing);
  const edited = applyChanges(before, changes);
  if (listing.high_bid !== null) requireOnlyMorePhotos(before, edited);
  await requireOwnUploads(tx.db, {
    ownerId: viewer.id,
    kind: 'image',
    field: 'photoUrls',
    urls: edited.photoUrls.filter((url) => !before.photoUrls.includes(url)),
  });

  const earlier = await wordingOf(tx, listing);
  const texts = [edited.title, edited.description, ...earlier.notes];
  const { adults_only: adultsOnly } = await tx.db
    .updateTable('listings')
    .set({
      ...columnsOf(edited),
      status: edited.quantity > 0 ? 'active' : 'sold_out',
      auction_ends_at: endOf(tx, listing, edited),
      flagged: isFlagged({ category: edited.category, texts }, earlier),
    })
    .where('id', '=', id)
    .returning('adults_only')
    .executeTakeFirstOrThrow();
  // Everyone's, since cancelling only teens' orders would mark them out.
  if (adultsOnly && !listing.adults_only)
    await cancelPlacedFor(tx, id, {
      by: 'seller',
      reason: 'The listing was changed, and is now for adults only.',
    });
  if (edited.type === 'auction') await announceAuction(tx, id);
  if (edited.location?.lat !== before.location?.lat || edited.location?.lng !== before.location?.lng)
    await announcePinMoved(tx, id);
  await listingChanged(tx, id);
}
