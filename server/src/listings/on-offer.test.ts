import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { afterAll, expect, test } from 'vitest';

import { scroll } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import { listGoods, orderAt, SHOP_PIN, tryMove } from '../../testing/orders';

const server = await startTestServer();
afterAll(() => server.stop());

test('the Market shows each member what a fresh read would, whoever opened it before', async () => {
  const [stranger, seller, buyer, rival] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const lamp = await listGoods(seller, { quantity: 3 });
  const chair = await listAuction(seller, { location: SHOP_PIN });
  let orderId = '';

  const changes = {
    nothing: async () => {},
    'a bid': () => bid(buyer, chair.id, '60'),
    'a higher bid': () => bid(rival, chair.id, '70'),
    'an accepted order': async () => (orderId = (await orderAt('accepted', buyer, seller, lamp.id)).id),
    'a cancelled order': () => tryMove(seller, orderId, 'cancelled', 'no_show'),
    'an edit': () => seller.call(listingEndpoints.edit, { params: { id: lamp.id }, body: { price: '40' } }),
    "the store's name": () => seller.call(storeEndpoints.save, { body: { name: 'Harbour Finds' } }),
    "the seller's name": () => seller.call(accountEndpoints.editMe, { body: { displayName: 'Sam Bay' } }),
  };
  const seenByStranger = new Set<string>();
  for (const [name, change] of Object.entries(changes)) {
    await change();
    for (const member of [seller, stranger, buyer, rival, seller, stranger]) {
      // A store's page keeps nothing between reads.
      const { items } = await member.call(storeEndpoints.listings, {
        params: { id: lamp.storeId },
        query: {},
      });
      expect(await scroll(member, {}), name).toEqual(items);
      if (member === stranger) seenByStranger.add(JSON.stringify(items));
    }
  }
  // Only the cancelled order puts things back as they were.
  expect(seenByStranger.size).toBe(Object.keys(changes).length - 1);
});
