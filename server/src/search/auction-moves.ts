import { sql } from 'kysely';

import { perServer, type Context } from '../platform/context';

/** Bids wait while their auction is being entered, so few are locked at a time. */
const BATCH = 100;

const MOVED = sql`
  from listings join search_entries as entry on entry.listing_id = listings.id and entry.replaced_by is null
  where listings.type = 'auction' and listings.status = 'active'
    and (entry.price, entry.ends_at) <> (coalesce(listings.high_bid, listings.start_bid), listings.auction_ends_at)`;

/**
 * A bid moves an auction in the price and ending sorts. Writing that to the search's indexes at each bid
 * would slow bidding, so it waits for the next search that needs it, or for the job.
 */
class AuctionMoves {
  private readonly context: Context;
  private readonly heard = new Set<string>();
  private mayHaveMissedSome = true;
  private running = Promise.resolve();

  constructor(context: Context) {
    this.context = context;
    context.bus.on('auction.bid', ({ listingId }) => void this.heard.add(listingId));
    context.bus.on('resync', () => void (this.mayHaveMissedSome = true));
  }

  /** Resolves once every move heard of so far has been entered. */
  catchUp(): Promise<void> {
    const run = this.running.then(() => this.enterHeard());
    this.running = run.catch(() => void (this.mayHaveMissedSome = true));
    return run;
  }

  private async enterHeard(): Promise<void> {
    const { db } = this.context;
    if (this.mayHaveMissedSome) {
      this.mayHaveMissedSome = false;
      const { rows } = await sql<{ id: string }>`select listings.id ${MOVED}`.execute(db);
      for (const { id } of rows) this.heard.add(id);
    }
    const ids = [...this.heard];
    this.heard.clear();
    for (let start = 0; start < ids.length; start += BATCH) {
      await sql`
        select enter_listings(array(
          select listings.id ${MOVED} and listings.id = any(${ids.slice(start, start + BATCH)}::uuid[])
          order by listings.id for no key update of listings
        ))`.execute(db);
    }
  }
}

export const auctionMoves = perServer((context) => new AuctionMoves(context));
