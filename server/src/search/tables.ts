import type { Category, ListingType } from '@social-commerce/domain/listings/kinds';
import type { Cents } from '@social-commerce/domain/money/amount';
import type { SavedSearch } from '@social-commerce/domain/saved-searches/endpoints';

export interface SearchTables {
  /** Written by triggers on `listings`. The columns that only searches read are left out here. */
  search_entries: { id: number; listing_id: string; replaced_by: number | null; expires_at: Date | null };
  search_words: { word: string; listing_id: string };
  saved_searches: {
    id: string;
    user_id: string;
    /** As the member gave them. The columns after `place_label` hold the same, ready for matching. */
    filters: SavedSearch['filters'];
    place_label: string;
    terms: string | null;
    category: Category | null;
    type: ListingType | null;
    currency: string | null;
    min_price: Cents | null;
    max_price: Cents | null;
    lat: number | null;
    lng: number | null;
    radius_km: number | null;
    /** Search entries up to this one were there before the search was saved. */
    after_entry: number;
    created_at: Date;
  };
}
