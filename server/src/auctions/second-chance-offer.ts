import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import { foldSecondChance } from '@social-commerce/domain/auctions/fold';
import { SECOND_CHANCE_MS } from '@social-commerce/domain/auctions/limits';
import type { SecondChance, SecondChanceOptions } from '@social-commerce/domain/auctions/schemas';
import { toAmount, type Cents } from '@social-commerce/domain/money/amount';
import { sql } from 'kysely';

import { isActive, isTeenMember } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { notify } from '../notifications/notify';
import { after } from '../platform/clock';
import { createOnce } from '../platform/create-once';
import type { Db } from '../platform/database/tables';
import { conflict, Failure, forbidden } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { visibleToMember } from './bidder-access';
import { lotNotice, priceOf, refreshBidders } from './notices';
import { loadAuction, loadBids, lockVisibleAuction, standingBids, type Auction } from './queries';
import { loadOffer, presentOffer, selectOffers, statusOf } from './second-chance-queries';

interface Candidate {
  bidder: MemberSummary;
  price: Cents;
}

interface Bidder {
  summary: MemberSummary;
  active: boolean;
  may_buy: boolean;
}

async function loadBidders(db: Db, seller: Viewer, listingId: string): Promise<Bidder[]> {
  const bidder = sql.ref('bidder.id');
  const { rows } = await sql<Bidder>`
    select ${memberSummary('bidder.id')} as summary, ${isActive(bidder)} as active,
      ${visibleToMember(bidder, seller.adultsBornBy)}
        and ('pickup' = any(listings.delivery_options) or not ${isTeenMember(bidder, seller.adultsBornBy)}) as may_buy
    from listings, (select distinct bidder_id as id from bids where listing_id = ${listingId}) as bidder
    where listings.id = ${listingId}`.execute(db);
  return rows;
}

/** Who can be offered the lot now, or why nobody can. */
async function findNext(db: Db, seller: Viewer, auction: Auction, now: Date): Promise<Candidate | Failure> {
  const { id } = auction;
  if (auction.relisted_as) return conflict('already_relisted', 'You have already relisted this auction.');
  if (auction.hidden) return conflict('under_review', 'This listing is hidden after a report.');
  const orders = await db
    .selectFrom('orders')
    .select(['buyer_id', 'status'])
    .where('listing_id', '=', id)
    .execute();
  if (orders.length === 0 || orders.some(({ status }) => status !== 'cancelled')) {
    return conflict(
      'no_second_chance',
      "You can offer a second chance once the winner's order is cancelled.",
    );
  }
  const offers = await db.selectFrom('second_chances').selectAll().where('listing_id', '=', id).execute();
  if (offers.some((offer) => statusOf(offer, now) === 'open')) {
    return conflict('offer_open', 'Wait until your last offer is answered or lapses.');
  }
  const bidders = await loadBidders(db, seller, id);
  const bids = standingBids(await loadBids(db, id));
  const passedOver = new Set([
    ...orders.flatMap((order) => order.buyer_id ?? []),
    ...offers.map((offer) => offer.bidder_id),
    ...bidders.filter(({ active }) => !active).map(({ summary }) => summary.id),
  ]);
  // A blocked rival's bids still shape the price, until it would be their own turn.
  for (;;) {
    const lead = foldSecondChance(auction.start_bid, bids, passedOver);
    if (!lead) return conflict('no_next_bidder', 'There is no other bidder to offer it to.');
    const next = bidders.find(({ summary }) => summary.id === lead.leaderId);
    if (next?.may_buy) return { bidder: next.summary, price: lead.price };
    passedOver.add(lead.leaderId);
  }
}

export async function loadSecondChanceOptions(
  db: Db,
  viewer: Viewer,
  listingId: string,
  now: Date,
): Promise<SecondChanceOptions> {
  const auction = await loadAuction(db, viewer, listingId);
  const latest = await selectOffers(db, viewer)
    .where('second_chances.listing_id', '=', listingId)
    .orderBy('second_chances.created_at', 'desc')
    .orderBy('second_chances.id', 'desc')
    .executeTakeFirst();
  const offer = latest ? presentOffer(latest, now) : null;
  if (auction.seller_id !== viewer.id) return { offer, next: null };
  const next = await findNext(db, viewer, auction, now);
  return {
    offer,
    next: next instanceof Failure ? null : { bidder: next.bidder, price: toAmount(next.price) },
  };
}

export async function offerSecondChance(
  tx: Tx,
  viewer: Viewer,
  listingId: string,
  clientId: string | undefined,
): Promise<SecondChance> {
  const request = { userId: viewer.id, route: `listings/${listingId}/second-chance`, clientId };
  const offerId = await createOnce(tx, request, async (id) => {
    const auction = await lockVisibleAuction(tx, viewer, listingId);
    if (auction.seller_id !== viewer.id)
      throw forbidden('not_seller', 'Only the seller can offer a second chance.');
    if (!viewer.abilities.createAuctions)
      throw forbidden('adults_only', "Members under 18 can't sell by auction.");
    const next = await findNext(tx.db, viewer, auction, tx.now);
    if (next instanceof Failure) throw next;
    const { bidder, price } = next;
    await tx.db
      .insertInto('second_chances')
      .values({
        id,
        listing_id: listingId,
        bidder_id: bidder.id,
        price,
        expires_at: after(tx.now, SECOND_CHANCE_MS),
        created_at: tx.now,
      })
      .execute();
    const body = `${auction.title} can be yours for ${priceOf(auction, price)}. You have 24 hours`;
    const notice = lotNotice(auction, bidder.id, 'second_chance', 'You have a second chance', body);
    await notify(tx, [{ ...notice, target: { type: 'secondChance', id } }]);
    refreshBidders(tx, [viewer.id, bidder.id]);
  });
  return presentOffer(await loadOffer(tx.db, viewer, offerId), tx.now);
}
