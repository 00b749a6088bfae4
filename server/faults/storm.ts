import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { expect } from 'vitest';

import { bid, listAuction } from '../testing/market';
import type { Member } from '../testing/member';
import { everyItem } from '../testing/pages';

const LOTS = 40;
const TOP_BID = 1_000_000;

/** Sends the same request until a server answers it, as the app does after a lost answer. */
export async function untilAnswered<Answer extends { status: number }>(send: () => Promise<Answer>) {
  for (; ; await sleep(50)) {
    const answer = await send().catch((error: unknown) => {
      if (!(error instanceof TypeError)) throw error;
    });
    if (answer && answer.status !== 503) return answer;
  }
}

/** Members who outbid each other without a pause, and remember each bid that was acknowledged. */
export class BiddingStorm {
  /** How many sends got 503. */
  interrupted = 0;
  private readonly acknowledged: string[] = [];
  private lotIndex = 0;
  private minimum = 50;
  private calm = false;
  private readonly lanes: Promise<unknown>;

  private constructor(
    private readonly seller: Member,
    bidders: Member[],
    private readonly lotIds: string[],
  ) {
    this.lanes = Promise.all(bidders.map((bidder) => this.keepBidding(bidder)));
  }

  static async begin(seller: Member, bidders: Member[]) {
    const lots = await Promise.all(
      Array.from({ length: LOTS }, () => listAuction(seller, { auctionDays: 7 })),
    );
    return new BiddingStorm(
      seller,
      bidders,
      lots.map(({ id }) => id),
    );
  }

  /** Waits for so many more accepted bids. */
  async rage(bids: number) {
    const wanted = this.acknowledged.length + bids;
    const enough = expect
      .poll(() => this.acknowledged.length, { timeout: 60_000 })
      .toBeGreaterThanOrEqual(wanted);
    await Promise.race([enough, this.lanes]);
  }

  /** Ends the storm. The stored bids must be exactly the acknowledged ones, once each. */
  async expectNothingLostOrDoubled() {
    this.calm = true;
    await this.lanes;
    const stored: string[] = [];
    for (const id of this.lotIds.slice(0, this.lotIndex + 1)) {
      const params = { id };
      const history = await everyItem((query) =>
        this.seller.call(auctionEndpoints.history, { params, query }),
      );
      stored.push(...history.map(({ bidderId, amount }) => `${id} ${bidderId} ${amount}`));
      expect(await this.seller.call(listingEndpoints.get, { params })).toMatchObject({
        bidCount: history.length,
        highBid: history[0]?.amount ?? null,
      });
    }
    expect(stored.sort()).toEqual(this.acknowledged.sort());
  }

  private async keepBidding(bidder: Member) {
    while (!this.calm) {
      if (this.minimum > TOP_BID) [this.lotIndex, this.minimum] = [this.lotIndex + 1, 50];
      const [lotId, amount, clientId] = [
        String(this.lotIds[this.lotIndex]),
        this.minimum.toFixed(2),
        randomUUID(),
      ];
      this.minimum = Math.ceil(this.minimum * 1.06);
      const { status, error } = await untilAnswered(async () => {
        const outcome = await bid(bidder, lotId, amount, clientId);
        if (outcome.status === 503) this.interrupted++;
        return outcome;
      });
      if (status === 201) this.acknowledged.push(`${lotId} ${bidder.id} ${amount}`);
      else expect(error.code).toBe('outbid');
      // Paced, so that a slow restart does not use up the lots.
      await sleep(20);
    }
  }
}
