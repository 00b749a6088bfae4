import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { notificationEndpoints } from '@social-commerce/domain/notifications/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';

import { openThread, say } from '../testing/chat';
import { about, follow } from '../testing/people';
import { groupOf, publish, publishReel } from '../testing/posts';
import { at } from './row';
import { PLANTED } from './secrets';
import type { People } from './world';
import type { Market } from './world-market';

async function seedThreads({ owner, partner, blocked, stranger, teen }: People, market: Market) {
  const thread = { id: await openThread(owner, partner) };
  const blockedThread = { id: await openThread(blocked, owner) };
  const strangersThread = { id: await openThread(stranger, teen) };
  const teensThread = { id: await openThread(teen, partner) };
  await say(owner, blockedThread.id, PLANTED.byOwner);
  await say(stranger, strangersThread.id, PLANTED.withheld);
  await say(teen, teensThread.id, 'Anything good?');
  for (const { id } of [market.adultSale, market.flaggedSale, market.sale])
    await say(partner, teensThread.id, { shared: { type: 'listing', id } });
  const message = await say(partner, thread.id, PLANTED.directMessage);
  return { thread, blockedThread, strangersThread, teensThread, message };
}

export async function seedSocial(people: People, market: Market) {
  const { owner, partner, blocked, teen, youth, applicant, suspended, stranger, leaver } = people;
  for (const follower of [partner, blocked]) await follow(follower, owner);
  for (const followee of [youth, partner, suspended]) await follow(owner, followee);
  // Each actor's Home then has enough posts for a sponsored card.
  for (const reader of [teen, stranger, blocked, people.moderator]) await follow(reader, partner);
  for (let n = 0; n < 8; n++) await publish(partner, `News ${n}`);
  await owner.call(accountEndpoints.editMe, { body: { approveFollowers: true } });
  await applicant.call(peopleEndpoints.follow, about(owner));
  await owner.call(accountEndpoints.editMe, { body: { approveFollowers: false } });

  const publicGroup = await groupOf(owner, 'public', [partner, leaver]);
  const privateGroup = await groupOf(owner, 'private', [partner]);
  await applicant.call(groupEndpoints.join, about(privateGroup));
  await owner.call(groupEndpoints.invite, at(privateGroup, { userId: teen.id }));
  const post = await publish(owner, PLANTED.byOwner);
  const partnersPost = await publish(partner, 'Open to all');
  await publish(suspended, PLANTED.bySuspended);
  await publish(leaver, PLANTED.byLeaver, { groupId: publicGroup.id });
  await suspended.call(commentEndpoints.addToPost, at(partnersPost, { text: PLANTED.bySuspended }));
  const threads = await seedThreads(people, market);
  const [notification] = (await owner.call(notificationEndpoints.list, { query: {} })).items;
  return {
    ...threads,
    publicGroup,
    privateGroup,
    loneGroup: await groupOf(owner, 'public'),
    post,
    partnersPost,
    // Nobody follows its author, so it can reach a Home only as an ad.
    advertisedPost: await publish(applicant, PLANTED.adultsAd),
    notification: notification!,
    comment: await owner.call(commentEndpoints.addToPost, at(partnersPost, { text: PLANTED.byOwner })),
    followersPost: await publish(owner, PLANTED.followersOnly, { visibility: 'followers' }),
    privatePost: await publish(partner, PLANTED.privateGroup, {
      groupId: privateGroup.id,
      visibility: 'public',
    }),
    hiddenPost: await publish(owner, PLANTED.underReview),
    youthsPost: await publish(youth, PLANTED.teensOnlyFollowers),
    youthsPublicPost: await publish(youth, 'Sports day', { visibility: 'public' }),
    reel: await publishReel(owner, PLANTED.byOwner),
    youthsReel: await publishReel(youth, PLANTED.teensOnlyFollowers),
  };
}

export type Social = Awaited<ReturnType<typeof seedSocial>>;
