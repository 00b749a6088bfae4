import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { Cents } from '@social-commerce/domain/money/amount';
import type { HelpRequest, Order } from '@social-commerce/domain/orders/schemas';
import type { Actor, OrderStatus, Party } from '@social-commerce/domain/orders/steps';
import type { Generated, Selectable } from 'kysely';

export interface OrderTables {
  /** The listing and either party become null when their account is purged. */
  orders: {
    id: string;
    listing_id: string | null;
    buyer_id: string | null;
    seller_id: string | null;
    thread_id: string;
    origin: Order['origin'];
    is_trade: Generated<boolean>;
    yard_sale_id: string | null;
    title: string;
    photo_url: string | null;
    qty: number;
    unit_price: Cents;
    currency: string;
    delivery: Delivery;
    shipping_address: string | null;
    note: string | null;
    status: OrderStatus;
    accepted_at: Date | null;
    ready_at: Date | null;
    delivered_at: Date | null;
    moved_by: Actor | null;
    moderator_id: string | null;
    /** Written by whoever `moved_by` names. */
    reason: string | null;
    no_show: Generated<boolean>;
    /** Whose record a cancelled win goes on. */
    counts_against: Party | null;
    /** The reminder for the present status has been sent. */
    reminded: Generated<boolean>;
    created_at: Date;
    /** The last change of status, from which the timed steps count. */
    updated_at: Date;
  };
  order_help: {
    id: string;
    order_id: string;
    user_id: string;
    kind: HelpRequest['kind'];
    message: string;
    created_at: Date;
    settled_at: Date | null;
    moderator_id: string | null;
    answer: string | null;
  };
}

export type StoredOrder = Selectable<OrderTables['orders']>;
