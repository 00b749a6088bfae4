import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { SecondChance } from '@social-commerce/domain/auctions/schemas';
import { toAmount } from '@social-commerce/domain/money/amount';
import { sql, type SelectQueryBuilder } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';

type StoredOffer = Tables['second_chances'];

export interface OfferRow extends StoredOffer {
  title: string;
  photo_urls: string[];
  currency: string;
  bidder: MemberSummary;
}

/** The offers that the viewer made or got, for lots that they may see. */
export function selectOffers(
  db: Db,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'second_chances' | 'listings', OfferRow> {
  return db
    .selectFrom('second_chances')
    .innerJoin('listings', 'listings.id', 'second_chances.listing_id')
    .selectAll('second_chances')
    .select(['listings.title', 'listings.photo_urls', 'listings.currency'])
    .select(memberSummary('second_chances.bidder_id').as('bidder'))
    .where(sql<boolean>`${viewer.id} in (listings.seller_id, second_chances.bidder_id)`)
    .where(listingVisible(viewer));
}

export function loadOffer(db: Db, viewer: Viewer, id: string): Promise<OfferRow> {
  return selectOffers(db, viewer)
    .where('second_chances.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('offer'));
}

/** An offer lapses at its time, even if the job that records this has not run. */
export function statusOf(offer: StoredOffer, now: Date): SecondChance['status'] {
  return offer.answer ?? (offer.expires_at <= now ? 'lapsed' : 'open');
}

export function presentOffer(row: OfferRow, now: Date): SecondChance {
  return {
    id: row.id,
    listingId: row.listing_id,
    title: row.title,
    photoUrl: row.photo_urls[0] ?? null,
    bidder: row.bidder,
    price: toAmount(row.price),
    currency: row.currency,
    status: statusOf(row, now),
    orderId: row.order_id,
    expiresAt: row.expires_at.toISOString(),
    createdAt: row.created_at.toISOString(),
  };
}
