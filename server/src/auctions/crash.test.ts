import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { expect, onTestFinished, test } from 'vitest';

import { bid, listAuction } from '../../testing/market';
import { Member } from '../../testing/member';
import { createStorage } from '../../testing/storage';

const CLI = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));
const BIDS_BEFORE_KILL = 40;

async function serve(settings: object) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { PORT: '0', RATE_LIMITS: 'off', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  onTestFinished(async () => {
    kill();
    await exited;
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Listening on')) resolve((JSON.parse(line) as { url: string }).url);
    });
    child.on('exit', () => reject(new Error('The server exited before it listened.')));
  });
  return { url, kill, exited };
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
      if (++total === BIDS_BEFORE_KILL) first.kill();
    }
  }
  const results = await Promise.all(auctions.map(bidUntilKilled));
  await first.exited;

  bidder.url = (await serve(storage.settings)).url;
  for (const { id, acknowledged } of results) {
    const after = (await bidder.call(listingEndpoints.get, { params: { id } })) as AuctionListing;
    // The one bid in flight may have been saved without an answer.
    expect([acknowledged, acknowledged + 1]).toContain(after.bidCount);
    expect(after.highBid).toBe(after.bidCount === 0 ? null : amountOf(after.bidCount));
    expect((await bid(bidder, id, amountOf(after.bidCount + 1))).status).toBe(201);
  }
});
