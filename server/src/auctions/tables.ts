import type { Cents } from '@social-commerce/domain/money/amount';

export interface AuctionTables {
  /** Accepted bids only. */
  bids: {
    id: string;
    listing_id: string;
    bidder_id: string;
    /** The auction's `version` after this bid, which orders its bids across processes. */
    position: number;
    amount: Cents;
    client_id: string | null;
    created_at: Date;
  };
}
