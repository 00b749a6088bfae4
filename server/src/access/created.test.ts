import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';
import { afterAll, expect, test } from 'vitest';

import { lister } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';
import { about } from '../../testing/people';

const server = await startTestServer();
afterAll(() => server.stop());

test('a draft that is sent again after its removal is told so, and nothing comes back', async () => {
  const ann = await lister(server.member());
  const terms = { clientId: 'draft', deliveryOptions: ['pickup'] };
  const lots = [{ title: 'Lamp', startBid: '5', category: 'home' }];
  const post = () => ann.attempt(postEndpoints.create, { body: { clientId: 'draft', text: 'Hello' } });
  const list = () =>
    ann.attempt(listingEndpoints.create, {
      body: { ...terms, type: 'free', title: 'Fan', category: 'home' },
    });
  const hold = () => ann.attempt(yardSaleEndpoints.create, { body: { ...terms, auctionDays: 1, lots } });
  await ann.call(postEndpoints.remove, about((await post()).body));
  for (const listing of [(await list()).body, ...(await hold()).body.lots])
    await ann.call(listingEndpoints.remove, about(listing));

  for (const send of [post, list, hold])
    expect(await send()).toMatchObject({ status: 404, error: { code: 'already_removed' } });
  expect((await ann.call(postEndpoints.feed, { query: {} })).items).toEqual([]);
  const lost = await ann.attempt(postEndpoints.create, { body: { text: 'Hello', groupId: ann.id } });
  expect(lost.error.code).toBe('not_found');
});
