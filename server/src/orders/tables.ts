import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { Cents } from '@social-commerce/domain/money/amount';

export interface OrderTables {
  /** The listing and either party become null when their account is purged. */
  orders: {
    id: string;
    listing_id: string | null;
    buyer_id: string | null;
    seller_id: string | null;
    thread_id: string;
    origin: 'order' | 'win' | 'buy_now' | 'second_chance';
    title: string;
    photo_url: string | null;
    qty: number;
    unit_price: Cents;
    currency: string;
    delivery: Delivery;
    shipping_address: string | null;
    note: string | null;
    status: 'placed' | 'accepted' | 'ready' | 'delivered' | 'completed' | 'cancelled';
    created_at: Date;
    updated_at: Date;
  };
}
