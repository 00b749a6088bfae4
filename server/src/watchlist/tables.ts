export interface WatchlistTables {
  watchlist: { user_id: string; listing_id: string; created_at: Date };
  /** Auctions in their last minutes whose followers have been told so. */
  reminded_auctions: { listing_id: string };
}
