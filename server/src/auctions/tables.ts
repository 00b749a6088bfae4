import type { Cents } from '@social-commerce/domain/money/amount';

export interface AuctionTables {
  bids: { id: string; listing_id: string; bidder_id: string; amount: Cents; created_at: Date };
}
