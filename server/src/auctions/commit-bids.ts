import { adultsBornBy } from '@social-commerce/domain/age/policy';
import type { AuctionFields } from '@social-commerce/domain/auctions/schemas';
import { sql } from 'kysely';

import { notify, type Notice } from '../notifications/notify';
import { KEYED_PLANS, PREPARED } from '../platform/database/prepared';
import { Failure, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { visibleToMember } from './bidder-access';
import { markInFlight } from './in-flight';
import { applyBid, BIDDING_COLUMNS, type BidRequest, type LiveAuction } from './judge';
import { outbidNotice, refreshBidders } from './notices';
import { presentBidAnswer, type BidAnswer } from './present';
import { stateFrame, type BidRow } from './queries';

/** One auction's part in a commit. */
interface Change {
  before: LiveAuction;
  after: LiveAuction;
  /** Everyone who led at some point. */
  leaders: Set<string>;
}

const COLUMN_LIST = sql.raw(BIDDING_COLUMNS.join(', '));

/** In id order, so that two processes never wait for each other. */
function lockAuctions(tx: Tx, bids: readonly BidRequest[]): Promise<Map<string, LiveAuction>> {
  const ids = [...new Set(bids.map((bid) => bid.listingId))];
  const statement = sql<LiveAuction>`
    select ${COLUMN_LIST} from listings
    where ${markInFlight(bids[0]?.receivedAt ?? tx.now)} and id = any(${ids}::uuid[]) and type = 'auction'
    order by id for no key update ${PREPARED}`;
  return tx.send(statement, (rows) => new Map(rows.map((row) => [row.id, row])));
}

/**
 * By their place in the batch, the bids not to judge, which are mostly none: a repeat, with its first answer, and
 * one on a lot that its maker may not see. Read after the locks, so it sees what another process just committed.
 */
function readExceptions(tx: Tx, bids: readonly BidRequest[]): Promise<Map<number, BidAnswer | null>> {
  const asked = bids.map((bid) => ({
    listing_id: bid.listingId,
    bidder_id: bid.bidder.id,
    client_id: bid.clientId,
  }));
  const visible = visibleToMember(sql.ref('asked.bidder_id'), adultsBornBy(tx.today));
  const statement = sql<{ turn: number; first: BidAnswer | null }>`
    select asked.ordinality - 1 as turn, earlier.first
    from rows from (json_to_recordset(${JSON.stringify(asked)}) as (listing_id uuid, bidder_id uuid, client_id text))
      with ordinality as asked
    left join lateral (
      select to_json(bids) as first from bids
      where (bids.bidder_id, bids.listing_id, bids.client_id) = (asked.bidder_id, asked.listing_id, asked.client_id)
      limit 1
    ) as earlier on true
    where earlier.first is not null or (select ${visible} from listings where listings.id = asked.listing_id) is not true
    ${PREPARED}`;
  return tx.send(statement, (rows) => new Map(rows.map(({ turn, first }) => [turn, first])));
}

function save(tx: Tx, accepted: BidRow[], changed: LiveAuction[]): void {
  const latest = changed.map((auction) => ({
    id: auction.id,
    high_bid: auction.high_bid,
    high_bidder_id: auction.high_bidder_id,
    high_ceiling: auction.high_ceiling,
    auction_ends_at: auction.auction_ends_at,
    bid_count: auction.bid_count,
    last_bid_position: auction.last_bid_position,
    version: auction.version,
  }));
  // The second test of the id keeps the planner on the primary key, however many rows it expects.
  void tx.send(sql`
    with recorded as (
      insert into bids select * from json_populate_recordset(null::bids, ${JSON.stringify(accepted)})
    )
    update listings set
      high_bid = latest.high_bid, high_bidder_id = latest.high_bidder_id, high_ceiling = latest.high_ceiling,
      auction_ends_at = latest.auction_ends_at, bid_count = latest.bid_count,
      last_bid_position = latest.last_bid_position, version = latest.version
    from json_to_recordset(${JSON.stringify(latest)}) as latest (
      id uuid, high_bid integer, high_bidder_id uuid, high_ceiling integer, auction_ends_at timestamptz,
      bid_count integer, last_bid_position integer, version integer
    )
    where listings.id = latest.id and listings.id = any(${changed.map(({ id }) => id)}::uuid[])
    ${PREPARED}`);
}

function announce(tx: Tx, accepted: BidRow[], changes: Change[]): void {
  const outbid: Notice[] = [];
  for (const { before, after, leaders } of changes) {
    if (after.version !== before.version) tx.emit(stateFrame(after));
    for (const userId of leaders) {
      if (userId !== after.high_bidder_id) outbid.push(outbidNotice(after, userId, after.high_bid ?? 0));
    }
  }
  void notify(tx, outbid);
  refreshBidders(tx, [...accepted.map((row) => row.bidder_id), ...outbid.map((notice) => notice.userId)]);
}

/**
 * Judges the bids in order, each against the state that the earlier ones left, and gives each its answer.
 * It takes two round trips: the reads leave with the `begin`, and the writes with the `commit`.
 */
export async function commitBids(tx: Tx, bids: readonly BidRequest[]): Promise<(AuctionFields | Failure)[]> {
  void tx.send(KEYED_PLANS);
  const [auctions, exceptions] = await Promise.all([lockAuctions(tx, bids), readExceptions(tx, bids)]);
  const accepted = new Map<string | number, BidRow>();
  const changes = new Map<string, Change>();

  const answers = bids.map((bid, turn) => {
    const { bidder, listingId, clientId } = bid;
    const before = auctions.get(listingId);
    if (!before) return notFound('auction');
    const request = clientId === undefined ? turn : listingId + bidder.id + clientId;
    const first = exceptions.get(turn) ?? accepted.get(request);
    if (first) return presentBidAnswer(first);
    if (exceptions.has(turn)) return notFound('auction');

    const change = changes.get(listingId) ?? { before, after: before, leaders: new Set<string>() };
    const outcome = applyBid(change.after, bid);
    if (outcome instanceof Failure) return outcome;
    if (change.after.high_bidder_id !== null) change.leaders.add(change.after.high_bidder_id);
    change.after = outcome.after;
    changes.set(listingId, change);
    accepted.set(request, outcome.row);
    return presentBidAnswer(outcome.row);
  });

  if (accepted.size > 0) {
    const [rows, changed] = [[...accepted.values()], [...changes.values()]];
    save(
      tx,
      rows,
      changed.map(({ after }) => after),
    );
    announce(tx, rows, changed);
  }
  return answers;
}
