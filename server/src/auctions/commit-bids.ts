import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';
import { sql } from 'kysely';

import { listingVisible } from '../access/listings';
import { PREPARED } from '../platform/database/prepared';
import type { Tables } from '../platform/database/tables';
import { Failure, notFound } from '../platform/http/failure';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/transaction';
import { applyBid, type Bid } from './judge';
import { presentAuctionFields } from './present';
import { selectAuctions, stateFrame, type Auction } from './queries';

interface Standing {
  visible: boolean;
  /** An earlier commit accepted this very request. */
  repeated: boolean;
}

/** In id order, so that two processes never wait for each other. */
async function lockAuctions(tx: Tx, bids: readonly Bid[]): Promise<Map<string, Auction>> {
  const rows = await selectAuctions(tx.db)
    .where(sql<boolean>`id = any(${bids.map((bid) => bid.listingId)}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .modifyEnd(PREPARED)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** One row for each bid, in order. Read after the locks, so it sees what another process just committed. */
async function readStandings(tx: Tx, bids: readonly Bid[]): Promise<Standing[]> {
  const visible = (seeAdultGoods: boolean): unknown =>
    listingVisible({ id: sql.ref('asked.bidder_id'), abilities: { seeAdultGoods } });
  const { rows } = await sql<Standing>`
    select
      coalesce((
        select case when asked.sees_adult_goods then ${visible(true)} else ${visible(false)} end
        from listings where listings.id = asked.listing_id
      ), false) as visible,
      exists (
        select from bids
        where (bids.bidder_id, bids.listing_id, bids.client_id) = (asked.bidder_id, asked.listing_id, asked.client_id)
      ) as repeated
    from unnest(
      ${bids.map((bid) => bid.listingId)}::uuid[],
      ${bids.map((bid) => bid.bidder.id)}::uuid[],
      ${bids.map((bid) => bid.bidder.abilities.seeAdultGoods)}::boolean[],
      ${bids.map((bid) => bid.clientId ?? null)}::text[]
    ) with ordinality as asked (listing_id, bidder_id, sees_adult_goods, client_id, turn)
    order by asked.turn ${PREPARED}`.execute(tx.db);
  return rows;
}

async function save(tx: Tx, accepted: Tables['bids'][], changed: Auction[]): Promise<void> {
  await tx.db.insertInto('bids').values(accepted).execute();
  await sql`
    update listings set
      high_bid = latest.high_bid, high_bidder_id = latest.high_bidder_id, high_ceiling = latest.high_ceiling,
      auction_ends_at = latest.auction_ends_at, bid_count = latest.bid_count, version = latest.version
    from unnest(
      ${changed.map((row) => row.id)}::uuid[],
      ${changed.map((row) => row.high_bid)}::integer[],
      ${changed.map((row) => row.high_bidder_id)}::uuid[],
      ${changed.map((row) => row.high_ceiling)}::integer[],
      ${changed.map((row) => row.auction_ends_at.toISOString())}::timestamptz[],
      ${changed.map((row) => row.bid_count)}::integer[],
      ${changed.map((row) => row.version)}::integer[]
    ) as latest (id, high_bid, high_bidder_id, high_ceiling, auction_ends_at, bid_count, version)
    where listings.id = latest.id ${PREPARED}`.execute(tx.db);
  for (const auction of changed) tx.emit(stateFrame(auction));
}

/** Judges the bids in order, each against the state that the earlier ones left, and gives each its answer. */
export async function commitBids(tx: Tx, bids: readonly Bid[]): Promise<(AuctionFields | Failure)[]> {
  const auctions = await lockAuctions(tx, bids);
  const standings = await readStandings(tx, bids);
  const accepted = new Map<string, Tables['bids']>();
  const changed = new Map<string, Auction>();

  const answers = bids.map((bid, turn) => {
    const { bidder, listingId, amount, clientId } = bid;
    const before = changed.get(listingId) ?? auctions.get(listingId);
    const standing = standings[turn];
    if (!before || !standing?.visible) return notFound('auction');
    const request = JSON.stringify([listingId, bidder.id, clientId ?? turn]);
    if (standing.repeated || accepted.has(request)) return presentAuctionFields(before, bidder.id);

    const after = applyBid(before, bid);
    if (after instanceof Failure) return after;
    changed.set(listingId, after);
    accepted.set(request, {
      id: newId(),
      listing_id: listingId,
      bidder_id: bidder.id,
      position: after.version,
      amount,
      client_id: clientId ?? null,
      created_at: bid.receivedAt,
    });
    return presentAuctionFields(after, bidder.id);
  });

  if (accepted.size > 0) await save(tx, [...accepted.values()], [...changed.values()]);
  return answers;
}
