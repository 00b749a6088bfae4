import { formatMoney, toAmount, toCents, type Cents } from '@social-commerce/domain/money/amount';
import type { NewOrder, Order } from '@social-commerce/domain/orders/schemas';
import { sql } from 'kysely';

import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { takeBuyNow } from '../auctions/buy-now';
import type { Context } from '../platform/context';
import { createOnce } from '../platform/create-once';
import { KEYED_PLANS, PREPARED } from '../platform/database/prepared';
import { GroupCommit } from '../platform/group-commit';
import { conflict, Failure, forbidden, invalid, notFound } from '../platform/http/failure';
import { transact, type Tx } from '../platform/transaction';
import { refuseTerms } from './delivery';
import { draftOrder, placeAuctionOrder, saveOrders, type Goods, type OrderDraft } from './place';
import { presentOrder } from './present';
import { loadOrder, orderRowsById } from './queries';

const ROUTE = 'orders';

/** An auction is bought under its own lock, outside the batch. */
const BUY_NOW = Symbol('buy now');

interface Request {
  viewer: Viewer;
  body: NewOrder;
}

interface Standing {
  /** Null if the buyer may not see it. */
  listing: (Goods & { price: Cents | null; quantity: number; status: string }) | null;
  /** The order that an earlier copy of this request made. */
  first_id: string | null;
}

const visibleTo = (seeAdultGoods: boolean): unknown =>
  listingVisible({ id: sql.ref('asked.buyer_id'), abilities: { seeAdultGoods } });

/** One row for each request, in order. Placing takes no stock, so it needs no lock. */
async function readStandings(tx: Tx, requests: readonly Request[]): Promise<Standing[]> {
  const { rows } = await sql<Standing>`
    select
      (
        select to_json(goods) from (
          select id, seller_id, type, title, photo_urls[1:1], currency, delivery_options, yard_sale_id, price,
            quantity, status
          from listings
          where listings.id = asked.listing_id
            and case when asked.sees_adult_goods then ${visibleTo(true)} else ${visibleTo(false)} end
        ) as goods
      ) as listing,
      (
        select created_id from client_requests as earlier
        where (earlier.user_id, earlier.route, earlier.client_id) = (asked.buyer_id, ${ROUTE}, asked.client_id)
      ) as first_id
    from unnest(
      ${requests.map(({ body }) => body.listingId)}::uuid[],
      ${requests.map(({ viewer }) => viewer.id)}::uuid[],
      ${requests.map(({ viewer }) => viewer.abilities.seeAdultGoods)}::boolean[],
      ${requests.map(({ body }) => body.clientId ?? null)}::text[]
    ) with ordinality as asked (listing_id, buyer_id, sees_adult_goods, client_id, turn)
    order by asked.turn ${PREPARED}`.execute(tx.db);
  return rows;
}

function refusePrice(price: Cents, currency: string, { expectedPrice }: NewOrder): Failure | undefined {
  if (expectedPrice === undefined || toCents(expectedPrice) === price) return undefined;
  const now = formatMoney(toAmount(price), currency);
  return conflict('price_changed', `The price has changed to ${now}. Check it and try again.`);
}

function judge(
  { viewer, body }: Request,
  listing: Standing['listing'],
): OrderDraft | Failure | typeof BUY_NOW {
  if (!listing) return notFound('listing');
  if (listing.seller_id === viewer.id) return forbidden('own_listing', "You can't order your own listing.");
  if (listing.type === 'auction')
    return body.qty === 1 ? BUY_NOW : invalid('qty', 'An auction sells one lot.');
  const left = listing.status === 'active' ? listing.quantity : 0;
  if (body.qty > left) {
    return conflict('out_of_stock', left === 0 ? 'This has sold out.' : `Only ${left} left.`, { left });
  }
  const price = listing.price ?? 0;
  return (
    refuseTerms(listing, body, viewer.abilities.useDelivery) ??
    refusePrice(price, listing.currency, body) ??
    draftOrder({ ...body, listing, buyerId: viewer.id, price, origin: 'order' })
  );
}

/** `createOnce` for a whole batch: for each draft's id, the id of the order that its request stands for. */
async function claimClientIds(tx: Tx, clientIds: Map<OrderDraft, string>): Promise<Map<string, string>> {
  if (clientIds.size === 0) return new Map();
  const drafts = [...clientIds.keys()];
  const { rows } = await sql<{ id: string; created_id: string }>`
    with asked as (
      select * from unnest(
        ${drafts.map((draft) => draft.id)}::uuid[],
        ${drafts.map((draft) => draft.buyer_id)}::uuid[],
        ${[...clientIds.values()]}::text[]
      ) as asked (id, user_id, client_id)
    ), claimed as (
      insert into client_requests (user_id, route, client_id, created_id)
      select distinct on (user_id, client_id) user_id, ${ROUTE}, client_id, id from asked order by user_id, client_id, id
      on conflict (user_id, route, client_id) do update set route = excluded.route
      returning user_id, client_id, created_id
    )
    select asked.id, claimed.created_id from asked join claimed using (user_id, client_id) ${PREPARED}`.execute(
    tx.db,
  );
  return new Map(rows.map((row) => [row.id, row.created_id]));
}

async function placeBatch(tx: Tx, requests: Request[]): Promise<(Order | Failure | typeof BUY_NOW)[]> {
  void tx.send(KEYED_PLANS);
  const standings = await readStandings(tx, requests);
  const drafts: OrderDraft[] = [];
  const clientIds = new Map<OrderDraft, string>();
  const verdicts = requests.map((request, turn) => {
    const verdict = standings[turn]?.first_id ?? judge(request, standings[turn]?.listing ?? null);
    if (typeof verdict !== 'object' || verdict instanceof Failure) return verdict;
    drafts.push(verdict);
    if (request.body.clientId !== undefined) clientIds.set(verdict, request.body.clientId);
    return verdict.id;
  });

  const firstIds = await claimClientIds(tx, clientIds);
  const orderIdOf = (id: string): string => firstIds.get(id) ?? id;
  await saveOrders(
    tx,
    drafts.filter(({ id }) => orderIdOf(id) === id),
  );

  const rows = await orderRowsById(
    tx.db,
    verdicts.filter((verdict) => typeof verdict === 'string').map(orderIdOf),
  );
  return requests.map(({ viewer }, turn) => {
    const verdict = verdicts[turn];
    if (verdict === BUY_NOW || verdict instanceof Failure) return verdict;
    const row = verdict && rows.get(orderIdOf(verdict));
    return row ? presentOrder(row, viewer, tx.now) : notFound('order');
  });
}

async function buyNow(tx: Tx, { viewer, body }: Request): Promise<Order> {
  const orderId = await createOnce(
    tx,
    { userId: viewer.id, route: ROUTE, clientId: body.clientId },
    async (id) => {
      const { listing, price } = await takeBuyNow(tx, viewer, body.listingId);
      const refusal = refusePrice(price, listing.currency, body);
      if (refusal) throw refusal;
      await placeAuctionOrder(tx, { ...body, id, listing, buyerId: viewer.id, price, origin: 'buy_now' });
    },
  );
  return loadOrder(tx.db, viewer, orderId, tx.now);
}

export function createCheckout(context: Context): (viewer: Viewer, body: NewOrder) => Promise<Order> {
  const queue = new GroupCommit<Request, Order | typeof BUY_NOW>(context, placeBatch);
  return async (viewer, body) => {
    const answer = await queue.submit({ viewer, body });
    return answer === BUY_NOW ? transact(context, (tx) => buyNow(tx, { viewer, body })) : answer;
  };
}
