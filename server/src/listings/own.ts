import type { JudgedWording } from '@social-commerce/domain/goods/flag';
import { sql } from 'kysely';
import { listingVisible } from '../access/listings';
import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import type { StoredListing } from './terms';

/** The lock is the one that bids and orders take, so nothing changes the listing until the commit. */
export async function lockOwnListing(tx: Tx, viewer: Viewer, id: string): Promise<StoredListing> {
  const listing = await tx.db
    .selectFrom('listings')
    .selectAll()
    .where('listings.id', '=', id)
    .where(listingVisible(viewer))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('listing'));
  if (listing.seller_id !== viewer.id)
    throw forbidden('not_seller', 'Only the seller can change this listing.');
  tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['listings'] });
  return listing;
}

/** A statement of its own, so that it sees whatever was committed while the lock was awaited. */
export async function meets(tx: Tx, id: string, condition: Condition): Promise<boolean> {
  const row = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('id', '=', id)
    .where(condition)
    .executeTakeFirst();
  return row !== undefined;
}

/** A bidder can still take up a second chance at the listing. */
export function offerOpen(now: Date): Condition {
  return sql`exists (
    select from second_chances as offer
    where offer.listing_id = listings.id and offer.answer is null and offer.expires_at > ${now}
  )`;
}

export function requireNotEnded(tx: Tx, { status, hidden, auction_ends_at: end }: StoredListing): void {
  // An auction under review is paused, so its end time means nothing yet.
  if (status === 'ended' || (end !== null && end <= tx.now && !hidden))
    throw conflict('auction_ended', "This auction has ended, so it can't be changed.");
}

export interface ListingWording extends JudgedWording {
  notes: string[];
}

export async function wordingOf(tx: Tx, listing: StoredListing): Promise<ListingWording> {
  const rows = await tx.db
    .selectFrom('listing_notes')
    .select('text')
    .where('listing_id', '=', listing.id)
    .execute();
  const notes = rows.map((row) => row.text);
  return {
    category: listing.category,
    texts: [listing.title, listing.description, ...notes],
    // Text that was never read has not been cleared either.
    flagged: listing.flagged || !listing.text_checked,
    notes,
  };
}
