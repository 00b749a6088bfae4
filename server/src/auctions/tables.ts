import type { BidKind } from '@social-commerce/domain/auctions/fold';
import type { Cents } from '@social-commerce/domain/money/amount';

export interface AuctionTables {
  /** Accepted bids only, with each change that a leader made to their maximum. */
  bids: {
    id: string;
    listing_id: string;
    bidder_id: string;
    /** Orders one auction's bids across processes. */
    position: number;
    kind: BidKind;
    /** For an auto bid, the secret maximum. */
    amount: Cents;
    was_leading: boolean;
    slip: boolean;
    /** A withdrawn bid stays in the history. A voided one does not. */
    removed: 'withdrawn' | 'voided' | null;
    client_id: string | null;
    /** These five are what the bidder was told, kept for a repeat of the request. No ceiling means no lead. */
    price_after: Cents;
    ceiling_after: Cents | null;
    count_after: number;
    version_after: number;
    ends_at_after: Date;
    created_at: Date;
  };
  second_chances: {
    id: string;
    listing_id: string;
    bidder_id: string;
    price: Cents;
    answer: 'accepted' | 'declined' | 'lapsed' | null;
    order_id: string | null;
    expires_at: Date;
    created_at: Date;
  };
}
