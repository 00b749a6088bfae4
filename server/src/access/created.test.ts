import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';
import { savedSearchEndpoints } from '@social-commerce/domain/saved-searches/endpoints';
import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';
import { afterAll, expect, test } from 'vitest';

import { lister } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';
import { about } from '../../testing/people';
import { publish } from '../../testing/posts';
import { makeVideo } from '../../testing/video';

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

test('so is a reel, a comment, a group and a saved search', async () => {
  const ann = await server.member();
  const { params } = about(await publish(ann, 'Hello'));
  const video = await ann.upload(await makeVideo({ seconds: 1 }), 'video');
  for (const [create, remove, details] of [
    [reelEndpoints.create, reelEndpoints.remove, { videoUrl: video.url }],
    [commentEndpoints.addToPost, commentEndpoints.remove, { text: 'Nice' }],
    [groupEndpoints.create, groupEndpoints.close, { name: 'Anglers', topic: 'community', privacy: 'public' }],
    [savedSearchEndpoints.save, savedSearchEndpoints.remove, { q: 'lamp' }],
  ]) {
    const request = { params, body: { ...details, clientId: 'draft' } };
    await ann.call(remove, about(await ann.call(create, request)));
    expect((await ann.attempt(create, request)).error.code, create.path).toBe('already_removed');
  }
});
