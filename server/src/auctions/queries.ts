import type { FrameOf } from '@social-commerce/domain/socket/frames';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../platform/database/tables';
import { presentPublicAuction, type AuctionRow } from './present';

export type Auction = Selectable<Tables['listings']> & AuctionRow;

export function selectAuctions(db: Db): SelectQueryBuilder<Tables, 'listings', Auction> {
  // A check on the table guarantees that an auction has a starting bid and an end time.
  return db
    .selectFrom('listings')
    .selectAll()
    .where(sql<boolean>`listings.type = 'auction'`)
    .$castTo<Auction>();
}

export function stateFrame(auction: Auction): FrameOf<'auction.bid'> {
  return { type: 'auction.bid', listingId: auction.id, ...presentPublicAuction(auction) };
}
