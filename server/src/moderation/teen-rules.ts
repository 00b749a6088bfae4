import { adultsBornBy } from '@social-commerce/domain/age/policy';
import { ADULT_CATEGORIES } from '@social-commerce/domain/listings/kinds';
import { sql } from 'kysely';

import { reaches, reachesSide } from '../access/contact';
import { announceAuction, removeBidsOf } from '../auctions/interventions';
import { threadNoticeKey } from '../chat/unread';
import { withdrawNotice } from '../notifications/notify';
import { cancelOpenOrders } from '../orders/cancel';
import type { Tx } from '../platform/transaction';
import type { Account } from './accounts';
import { cancelAuctionsOf, endSecondChances } from './live-business';

const BEYOND_A_TEEN = sql<boolean>`(listings.adults_only or not 'pickup' = any(listings.delivery_options))`;
const IN_ADULT_CATEGORY = sql<boolean>`category = any(${ADULT_CATEGORIES}::text[])`;

async function limitDeals(tx: Tx, id: string): Promise<void> {
  await removeBidsOf(tx, id, BEYOND_A_TEEN);
  await endSecondChances(
    tx,
    sql`(listings.seller_id = ${id} or (second_chances.bidder_id = ${id} and ${BEYOND_A_TEEN}))`,
  );
  await cancelOpenOrders(
    tx,
    sql`${id} in (orders.buyer_id, orders.seller_id) and (orders.delivery <> 'pickup' or exists (
      select from listings where listings.id = orders.listing_id
        and (${IN_ADULT_CATEGORY} or (listings.adults_only and orders.buyer_id = ${id}))
    ))`,
  );
  await tx.db.updateTable('orders').set({ shipping_address: null }).where('buyer_id', '=', id).execute();
  await tx.db.deleteFrom('saved_searches').where('user_id', '=', id).where(IN_ADULT_CATEGORY).execute();
}

/** A pin that was never confirmed as a public place may be their home, so it goes. */
async function limitListings(tx: Tx, id: string): Promise<void> {
  const listings = await tx.db
    .updateTable('listings')
    .set({
      status: sql`case when ${IN_ADULT_CATEGORY} then 'removed' else status end`,
      delivery_options: ['pickup'],
      exact_lat: null,
      exact_lng: null,
      public_lat: null,
      public_lng: null,
      location_label: null,
    })
    .where('seller_id', '=', id)
    .returning(['id', 'type', 'status'])
    .execute();
  // "Adults only" was a verdict on an adult's listing, so it has to be judged again.
  const own = tx.db.selectFrom('listings').select('id').where('seller_id', '=', id);
  await tx.db.deleteFrom('kept_flags').where('listing_id', 'in', own).execute();
  for (const listing of listings) {
    if (listing.type === 'auction' && listing.status === 'removed') await announceAuction(tx, listing.id);
  }
}

async function limitAudience(tx: Tx, { id, approve_followers }: Account): Promise<void> {
  await tx.db.updateTable('posts').set({ visibility: 'followers' }).where('author_id', '=', id).execute();
  if (approve_followers) return;
  await tx.db.updateTable('users').set({ approve_followers: true }).where('id', '=', id).execute();
  // Those who followed without asking become requests.
  await tx.db.updateTable('follows').set({ approved: false }).where('followee_id', '=', id).execute();
}

/** Withholds what would never have reached a teen: strangers' invitations, and their unanswered messages. */
async function limitContact(tx: Tx, id: string): Promise<void> {
  const bornBy = adultsBornBy(tx.today);
  const invitations = await tx.db
    .updateTable('memberships')
    .set({ withheld: true })
    .where('user_id', '=', id)
    .where('state', '=', 'invited')
    .where(sql<boolean>`not ${reaches(sql.ref('memberships.invited_by'), id, bornBy)}`)
    .returning('group_id')
    .execute();
  const groupIds = invitations.map((invitation) => invitation.group_id);
  await tx.db
    .deleteFrom('notifications')
    .where('user_id', '=', id)
    .where(sql<boolean>`target_id = any(${groupIds}::uuid[])`)
    .execute();

  const unanswered = await tx.db
    .updateTable('thread_sides')
    .set({ active_at: null })
    .from('threads')
    .whereRef('threads.id', '=', 'thread_sides.thread_id')
    .where('thread_sides.user_id', '=', id)
    .where('threads.order_id', 'is', null)
    .where(sql<boolean>`not ${reachesSide(bornBy)}`)
    .returning('thread_sides.thread_id')
    .execute();
  for (const { thread_id } of unanswered) {
    await tx.db.updateTable('messages').set({ withheld: true }).where('thread_id', '=', thread_id).execute();
    await withdrawNotice(tx, id, threadNoticeKey(thread_id));
  }
}

/**
 * For a member who had passed as an adult. Reads follow the new date by themselves, and a trigger sees to
 * promotions. This undoes what the member could not have set up as a teen.
 */
export async function applyTeenRules(tx: Tx, account: Account): Promise<void> {
  await cancelAuctionsOf(tx, account.id);
  // Listings before orders, so that returned stock never announces one that is about to go.
  await limitListings(tx, account.id);
  await limitDeals(tx, account.id);
  await limitAudience(tx, account);
  await limitContact(tx, account.id);
}
