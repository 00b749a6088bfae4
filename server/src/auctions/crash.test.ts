import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { expect, onTestFinished, test } from 'vitest';

import { bid, listAuction } from '../../testing/market';
import { Member } from '../../testing/member';
import { spawnServer } from '../../testing/process';
import { createStorage } from '../../testing/storage';
import type { Environment } from '../platform/settings';

const BIDS_BEFORE_KILL = 40;

async function serve(settings: Environment) {
  const server = await spawnServer(settings);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

test('every acknowledged bid survives a kill in the middle of bidding', { timeout: 90_000 }, async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const first = await serve(storage.settings);
  const [seller, bidder] = await Promise.all([Member.signUp(first.url), Member.signUp(first.url)]);
  const auctions = await Promise.all([1, 2, 3, 4].map(() => listAuction(seller)));

  const amountOf = (nthBid: number) => `${nthBid * 100}.00`;
  let total = 0;
  async function bidUntilKilled({ id }: AuctionListing) {
    for (let acknowledged = 0; ; acknowledged++) {
      const outcome = await bid(bidder, id, amountOf(acknowledged + 1)).catch((error: unknown) => {
        if (total < BIDS_BEFORE_KILL) throw error;
      });
      if (!outcome) return { id, acknowledged };
      expect(outcome.status).toBe(201);
      if (++total === BIDS_BEFORE_KILL) void first.kill();
    }
  }
  const results = await Promise.all(auctions.map(bidUntilKilled));
  await first.kill();

  bidder.url = (await serve(storage.settings)).url;
  for (const { id, acknowledged } of results) {
    const after = (await bidder.call(listingEndpoints.get, { params: { id } })) as AuctionListing;
    // The one bid in flight may have been saved without an answer.
    expect([acknowledged, acknowledged + 1]).toContain(after.bidCount);
    expect(after.highBid).toBe(after.bidCount === 0 ? null : amountOf(after.bidCount));
    expect((await bid(bidder, id, amountOf(after.bidCount + 1))).status).toBe(201);
  }
});
