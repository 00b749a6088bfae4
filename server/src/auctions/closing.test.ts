import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import { listAuction } from '../../testing/market';
import { POSTGRES_URL } from '../../testing/storage';
import { signInCache } from '../accounts/sign-in-cache';
import { MINUTE } from '../platform/clock';
import { bidQueue } from './bid-queue';

const server = await startTestServer();
afterAll(() => server.stop());

test.runIf(POSTGRES_URL)(
  'closing waits for a bid that came in time but is queued behind another',
  async () => {
    const [seller, ann] = await Promise.all([server.member(), server.member()]);
    const [busy, ending] = [await listAuction(seller, { auctionDays: 3 }), await listAuction(seller)];
    const bidder = (await signInCache(server.context).viewerOfToken(ann.accessToken!))!;
    server.clock.set(Date.parse(ending.auctionEndsAt) - MINUTE);

    const blocker = await server.db.startTransaction().execute();
    await blocker.selectFrom('listings').select('id').where('id', '=', busy.id).forUpdate().execute();
    const bids = [busy, ending].map(({ id }) =>
      bidQueue(server.context).place({
        bidder,
        listingId: id,
        kind: 'plain',
        amount: 5000,
        clientId: undefined,
      }),
    );
    server.clock.advance(MINUTE + 1000);
    await server.runJobs();
    await blocker.commit().execute();

    expect((await Promise.all(bids)).map(({ highBid }) => highBid)).toEqual(['50.00', '50.00']);
  },
);

test('a buy-now price is refused rather than dropped', async () => {
  const body = {
    type: 'auction',
    title: 'Fan',
    category: 'home',
    deliveryOptions: ['pickup'],
    startBid: '5',
    auctionDays: 1,
    buyNowPrice: '9',
  };
  const { error } = await (await server.member()).attempt(listingEndpoints.create, { body });
  expect(error.fields).toHaveProperty('buyNowPrice');
});
