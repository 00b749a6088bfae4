import type { Category, Delivery, ListingStatus, ListingType } from '@social-commerce/domain/listings/kinds';
import type { Cents } from '@social-commerce/domain/money/amount';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ListingTables {
  listings: {
    id: string;
    store_id: string;
    seller_id: string;
    title: string;
    description: Generated<string>;
    photo_urls: Generated<string[]>;
    category: Category;
    type: ListingType;
    currency: string;
    price: Cents | null;
    quantity: number;
    status: Generated<ListingStatus>;
    delivery_options: Delivery[];
    exact_lat: number | null;
    exact_lng: number | null;
    /** Filters, distances and sorts use only the public pin. */
    public_lat: number | null;
    public_lng: number | null;
    location_label: string | null;
    hidden: Generated<boolean>;
    /** Its text names adult or banned goods. */
    flagged: Generated<boolean>;
    /** False until a listing that predates the word lists has been read against them. */
    text_checked: Generated<boolean>;
    adults_only: GeneratedAlways<boolean>;
    start_bid: Cents | null;
    buy_now_price: Cents | null;
    auction_days: number | null;
    auction_ends_at: Date | null;
    high_bid: Cents | null;
    high_bidder_id: string | null;
    /** The leader's secret maximum. */
    high_ceiling: Cents | null;
    bid_count: Generated<number>;
    last_bid_position: Generated<number>;
    /** When an auction under review was paused. */
    paused_at: Date | null;
    cancel_reason: string | null;
    /** Rises with every change to an auction's live state. */
    version: Generated<number>;
    yard_sale_id: string | null;
    /** The listing that ran this unsold auction again. */
    relisted_as: string | null;
    created_at: Date;
  };
  listing_notes: { id: string; listing_id: string; text: string; created_at: Date };
}
