import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reactionEndpoints } from '@social-commerce/domain/reactions/endpoints';
import { reelEndpoints as endpoints } from '@social-commerce/domain/reels/endpoints';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/harness';
import type { Member } from '../../testing/member';
import { about, follow } from '../../testing/people';
import { publishReel } from '../../testing/posts';
import { makeVideo } from '../../testing/video';

const server = await startTestServer();
afterAll(() => server.stop());

/** Whether the reel comes by each of the routes that could show it. */
async function sightings(viewer: Member, reel: { id: string; authorId: string }) {
  const lists = [
    await viewer.attempt(endpoints.browse),
    await viewer.attempt(endpoints.byMember, about({ id: reel.authorId })),
  ];
  const direct = [endpoints.get, commentEndpoints.listForReel, reactionEndpoints.unlikeReel];
  return new Set([
    ...lists.map(({ body }) => body.items?.some(({ id }) => id === reel.id) ?? false),
    ...(await Promise.all(
      direct.map(async (route) => (await viewer.attempt(route, about(reel))).status !== 404),
    )),
  ]);
}

test('a reel is published once, liked, commented on, and deleted by its author alone', async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const videoUrl = (await ann.upload(await makeVideo({ seconds: 12 }), 'video')).url;
  const body = { videoUrl, thumbUrl: (await ann.upload()).url, caption: 'Sunset 🌅', clientId: 'one' };
  const reel = await ann.call(endpoints.create, { body });
  expect(reel).toMatchObject({
    videoUrl,
    thumbUrl: body.thumbUrl,
    caption: 'Sunset 🌅',
    durationSec: 12,
    aspectRatio: 9 / 16,
  });
  expect((await ann.call(endpoints.create, { body })).id).toBe(reel.id);

  await ben.call(reactionEndpoints.likeReel, about(reel));
  await ben.call(commentEndpoints.addToReel, { params: { id: reel.id }, body: { text: 'Lovely' } });
  expect(await ben.call(endpoints.get, about(reel))).toMatchObject({
    likeCount: 1,
    commentCount: 1,
    viewer: { liked: true },
  });
  expect((await ann.call(commentEndpoints.listForReel, about(reel))).items).toMatchObject([
    { text: 'Lovely', reelId: reel.id },
  ]);

  expect((await ben.attempt(endpoints.remove, about(reel))).status).toBe(403);
  await ann.call(endpoints.remove, about(reel));
  expect(await sightings(ann, reel)).toEqual(new Set([false]));
});

test("a reel takes only its author's own video and picture", async () => {
  const [ann, ben] = await Promise.all([server.member(), server.member()]);
  const { videoUrl } = await publishReel(ann);
  const refused = async (member: Member, body: object) =>
    Object.keys((await member.attempt(endpoints.create, { body })).error.fields ?? {});
  expect(await refused(ben, { videoUrl })).toEqual(['videoUrl']);
  expect(await refused(ann, { videoUrl: (await ann.upload()).url })).toEqual(['videoUrl']);
  expect(await refused(ann, { videoUrl, thumbUrl: videoUrl })).toEqual(['thumbUrl']);
  expect(await refused(ann, { videoUrl, caption: 'a'.repeat(301) })).toEqual(['caption']);
});

test("a teen's reel reaches followers only, and a block hides anyone's", async () => {
  const [teen, friend, stranger] = await Promise.all([server.teen(), server.member(), server.member()]);
  await follow(friend, teen);
  const reel = await publishReel(teen);
  expect(await sightings(friend, reel)).toEqual(new Set([true]));
  expect(await sightings(stranger, reel)).toEqual(new Set([false]));

  const adults = await publishReel(friend);
  expect(await sightings(stranger, adults)).toEqual(new Set([true]));
  await stranger.call(peopleEndpoints.block, { params: { id: friend.id } });
  expect(await sightings(stranger, adults)).toEqual(new Set([false]));
});
