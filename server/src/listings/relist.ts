import { isFlagged } from '@social-commerce/domain/goods/flag';
import { sql } from 'kysely';
import type { Condition } from '../access/members';
import type { Viewer } from '../access/viewer';
import { announceAuction } from '../auctions/interventions';
import { createOnce } from '../platform/create-once';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { insertListing } from './create';
import { lockOwnListing, meets, offerOpen, wordingOf } from './own';
import { requireOldEnough, termsOf } from './terms';

/** An ended auction that nobody is getting. One under review is not, or relisting would escape the review. */
export function relistable(now: Date): Condition {
  return sql`(
    listings.status = 'ended' and listings.relisted_as is null and not listings.hidden
    and not exists (select from orders where orders.listing_id = listings.id and orders.status <> 'cancelled')
    and not ${offerOpen(now)}
  )`;
}

/** Returns the new listing's id. */
export function relist(tx: Tx, viewer: Viewer, id: string, clientId: string | undefined): Promise<string> {
  return createOnce(tx, { userId: viewer.id, route: `listings/${id}/relist`, clientId }, async (newId) => {
    const listing = await lockOwnListing(tx, viewer, id);
    const terms = termsOf(listing);
    requireOldEnough(viewer.abilities, terms);
    if (listing.relisted_as) throw conflict('already_relisted', 'You have already relisted this auction.');
    if (listing.hidden)
      throw conflict('under_review', "An auction that is hidden after a report can't be relisted.");
    if (!(await meets(tx, id, relistable(tx.now))))
      throw conflict(
        'not_unsold',
        'You can relist an auction once it has ended with no order or open offer.',
      );

    const wording = await wordingOf(tx, listing);
    const flagged = isFlagged(wording, wording);
    await insertListing(tx, viewer, newId, terms, { currency: listing.currency, flagged });
    // Notes often correct the description, and the next bidders need them as much as the last did.
    await sql`
      insert into listing_notes (id, listing_id, text, created_at)
      select gen_random_uuid(), ${newId}, text, created_at from listing_notes where listing_id = ${id}`.execute(
      tx.db,
    );
    await tx.db.updateTable('listings').set({ relisted_as: newId }).where('id', '=', id).execute();
    await announceAuction(tx, id);
    tx.emit({ type: 'data.changed', userId: viewer.id, topics: ['auctions'] });
  });
}
