import { adultsBornBy } from '@social-commerce/domain/age/policy';
import type { Cents } from '@social-commerce/domain/money/amount';
import type { DeliveryChoice } from '@social-commerce/domain/orders/schemas';
import { partySchema } from '@social-commerce/domain/orders/steps';
import { defaultDelivery } from '@social-commerce/domain/orders/terms';
import { sql, type Selectable } from 'kysely';

import { isTeenMember } from '../access/members';
import { openOrderThreads } from '../chat/order-threads';
import { notify } from '../notifications/notify';
import { PREPARED } from '../platform/database/prepared';
import type { Tables } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/transaction';
import { applyStep } from './apply-step';
import { addressOf, refuseTerms } from './delivery';
import { noticesFor, refreshParties } from './notices';
import { lockOrders } from './queries';
import type { StoredOrder } from './tables';

type StoredListing = Selectable<Tables['listings']>;

/** What an order copies from its listing, so that later edits don't change it. */
export type Goods = Pick<
  StoredListing,
  'id' | 'seller_id' | 'type' | 'title' | 'photo_urls' | 'currency' | 'delivery_options' | 'yard_sale_id'
>;

interface Purchase extends Partial<DeliveryChoice> {
  id?: string;
  listing: Goods;
  buyerId: string;
  price: Cents;
  origin: StoredOrder['origin'];
  qty?: number;
  note?: string | null;
}

export type OrderDraft = Pick<
  StoredOrder,
  | 'id'
  | 'thread_id'
  | 'origin'
  | 'is_trade'
  | 'yard_sale_id'
  | 'title'
  | 'photo_url'
  | 'qty'
  | 'unit_price'
  | 'currency'
  | 'delivery'
  | 'shipping_address'
  | 'note'
> & { listing_id: string; buyer_id: string; seller_id: string };

export function draftOrder(purchase: Purchase): OrderDraft {
  const { listing, shippingAddress, delivery = defaultDelivery(listing.delivery_options) } = purchase;
  return {
    id: purchase.id ?? newId(),
    listing_id: listing.id,
    buyer_id: purchase.buyerId,
    seller_id: listing.seller_id,
    thread_id: newId(),
    origin: purchase.origin,
    is_trade: listing.type === 'trade',
    yard_sale_id: listing.yard_sale_id,
    title: listing.title,
    photo_url: listing.photo_urls[0] ?? null,
    qty: purchase.qty ?? 1,
    unit_price: purchase.price,
    currency: listing.currency,
    delivery,
    shipping_address: addressOf({ delivery, shippingAddress }),
    note: purchase.note || null,
  };
}

function placedTitle({ origin, is_trade, unit_price }: OrderDraft): string {
  if (origin === 'buy_now') return 'Sold at your Buy now price';
  if (origin === 'second_chance') return 'Your second chance was accepted';
  if (is_trade) return 'New trade offer';
  return unit_price === 0 ? 'New request' : 'New order';
}

/** Stores any number of orders with their threads, and returns those that are new: an auction has one win. */
export async function saveOrders(tx: Tx, drafts: readonly OrderDraft[]): Promise<OrderDraft[]> {
  const [first] = drafts;
  if (!first) return [];
  const columns = sql.raw(Object.keys(first).join(', '));
  const { rows } = await sql<{ id: string }>`
    insert into orders (${columns}, status, created_at, updated_at)
    select ${columns}, 'placed', ${tx.now}, ${tx.now} from json_populate_recordset(null::orders, ${JSON.stringify(drafts)})
    on conflict (listing_id) where origin = 'win' do nothing
    returning id ${PREPARED}`.execute(tx.db);
  const savedIds = new Set(rows.map((row) => row.id));
  const saved = drafts.filter((draft) => savedIds.has(draft.id));
  if (saved.length === 0) return [];
  await openOrderThreads(tx, saved);
  // Closing an auction announces its win.
  const unannounced = saved.filter((order) => order.origin !== 'win');
  await notify(tx, noticesFor(unannounced, ['seller'], placedTitle));
  refreshParties(tx, saved);
  return saved;
}

type ClosedAuction = Goods & Pick<StoredListing, 'high_bid' | 'high_bidder_id'>;

/**
 * Gives each winner an order and its thread, skipping an auction that has no winner or has its order already.
 * Bids outlive a block, so a win across one is cancelled at once, in the blocker's name.
 */
export async function placeWinningOrders(tx: Tx, auctions: readonly ClosedAuction[]): Promise<void> {
  const drafts = auctions.flatMap((listing) =>
    listing.high_bidder_id === null || listing.high_bid === null
      ? []
      : draftOrder({ listing, buyerId: listing.high_bidder_id, price: listing.high_bid, origin: 'win' }),
  );
  const saved = await saveOrders(tx, drafts);
  if (saved.length === 0) return;
  const firstBlocker = sql<string | null>`(
    select blocker_id from blocks
    where (blocker_id, blocked_id) in ((orders.buyer_id, orders.seller_id), (orders.seller_id, orders.buyer_id))
    order by blocks.created_at limit 1
  )`;
  const blocked = await lockOrders(tx.db)
    .select(firstBlocker.as('blocker_id'))
    .where(sql<boolean>`orders.id = any(${saved.map((order) => order.id)}::uuid[])`)
    .where(firstBlocker, 'is not', null)
    .execute();
  for (const by of partySchema.options) {
    const theirs = blocked.filter((order) => order.blocker_id === order[`${by}_id`]);
    await applyStep(tx, theirs, { to: 'cancelled', by });
  }
}

/** Places a buy now or a second chance, and tells the seller. Without a `delivery` it starts as a win does. */
export async function placeAuctionOrder(
  tx: Tx,
  purchase: Omit<Purchase, 'qty'> & { origin: 'buy_now' | 'second_chance' },
): Promise<string> {
  const { teen } = await tx.db
    .selectNoFrom(isTeenMember(purchase.buyerId, adultsBornBy(tx.today)).as('teen'))
    .executeTakeFirstOrThrow();
  const draft = draftOrder(purchase);
  if (teen || purchase.delivery) {
    const refusal = refuseTerms(purchase.listing, { ...purchase, delivery: draft.delivery }, !teen);
    if (refusal) throw refusal;
  }
  await saveOrders(tx, [draft]);
  return draft.id;
}
