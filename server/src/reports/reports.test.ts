import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { moderationEndpoints as desk } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';
import { afterAll, expect, test } from 'vitest';

import { openThread, say, textsIn } from '../../testing/chat';
import { startTestServer } from '../../testing/harness';
import { bid, listAuction } from '../../testing/market';
import type { Member } from '../../testing/member';
import { decide, lastActions, report, target } from '../../testing/moderation';
import { noticesAbout, orderAt, reload, tryMove } from '../../testing/orders';
import { everyItem } from '../../testing/pages';
import { about, noticeTitles } from '../../testing/people';
import { groupOf, publish, publishReel } from '../../testing/posts';
import { runAd } from '../../testing/promotions';
import { listItem } from '../../testing/selling';
import { DAY, HOUR } from '../platform/clock';

const server = await startTestServer();
afterAll(() => server.stop());

const moderator = await server.moderator();
const crowd = await Promise.all([server.member(), server.member(), server.member()]);
const [ann, ben, cal] = crowd;

type Target = ReturnType<typeof target>;
const reportByAll = (reported: Target) => Promise.all(crowd.map((member) => report(member, reported)));
const caseOf = (params: Target) => moderator.call(desk.case, { params });
const seesPost = async (member: Member, post: { id: string }) =>
  (await member.attempt(postEndpoints.get, about(post))).status === 200;

test('three reporters hide a post, a dismissal restores it, and they cannot hide it again', async () => {
  const author = await server.member();
  const post = await publish(author, 'Win a phone');
  const reported = target('post', post);
  const first = await report(ann, reported, { clientId: 'once' });
  expect(first.body).toMatchObject({ ...reported, reporterId: ann.id, status: 'open' });
  expect((await report(ann, reported, { clientId: 'once' })).body.id).toBe(first.body.id);
  expect((await report(ann, reported)).error.code).toBe('already_reported');
  expect((await report(author, reported)).status).toBe(403);
  await report(ben, reported);
  expect(await seesPost(cal, post)).toBe(true);
  await report(cal, reported);
  expect(await seesPost(cal, post)).toBe(false);
  expect(await author.call(postEndpoints.get, about(post))).toMatchObject({ hidden: true });

  expect((await decide(ann, reported, 'dismiss')).status).toBe(403);
  expect((await decide(moderator, reported, 'dismiss')).body.status).toBe('dismissed');
  expect((await decide(moderator, reported, 'dismiss')).status).toBe(409);
  await reportByAll(reported);
  expect(await seesPost(cal, post)).toBe(true);
  expect(await caseOf(reported)).toMatchObject({ status: 'open', reportCount: 3 });

  await decide(moderator, reported, 'hide');
  expect(await seesPost(cal, post)).toBe(false);
  await decide(moderator, reported, 'restore');
  expect(await seesPost(cal, post)).toBe(true);
  expect(await lastActions(moderator, 3)).toEqual(['dismiss', 'hide', 'restore']);
});

test('the author, and nobody else, learns that a report was upheld, also after a dismissal', async () => {
  const author = await server.member();
  const post = await publish(author, 'Free money');
  const reported = target('post', post);
  const verdictFor = (member: Member) => member.call(reportEndpoints.verdict, about(post));
  const undecided = { upheld: false, reason: null };
  await reportByAll(reported);
  expect(await verdictFor(author)).toEqual(undecided);

  await decide(moderator, reported, 'dismiss');
  expect((await decide(moderator, reported, 'hide')).body.status).toBe('actioned');
  expect(await verdictFor(author)).toEqual({ upheld: true, reason: 'Looked into it' });
  expect(await verdictFor(ann)).toEqual(undecided);
  await decide(moderator, reported, 'restore');
  expect(await verdictFor(author)).toEqual(undecided);
});

test('hiding what an ad promotes, or its group, ends that ad and its bill, and no other', async () => {
  const [author, reporter] = [await server.member(), await server.member()];
  const group = await groupOf(author, 'public');
  const [post, inGroup] = [
    await publish(author, 'Pills'),
    await publish(author, 'Hi', { groupId: group.id }),
  ];
  const listing = await listItem(author);
  const ads = [
    await runAd(author, moderator, 'post', post.id),
    await runAd(author, moderator, 'post', inGroup.id),
    await runAd(author, moderator, 'listing', listing.id),
    await runAd(author, moderator, 'store', listing.storeId),
  ];
  for (const reported of [target('post', post), target('group', group), target('listing', listing)]) {
    await report(reporter, reported);
    await decide(moderator, reported, 'hide');
  }
  server.clock.advance(DAY + HOUR);
  const stopped = { status: 'ended', endReason: 'moderator', daysRun: 1 };
  expect(await Promise.all(ads.map((ad) => author.call(promotionEndpoints.get, about(ad))))).toMatchObject([
    stopped,
    stopped,
    stopped,
    { status: 'active', daysRun: 2 },
  ]);
});

test('three simultaneous reports hide every kind of content, but never a person or a store', async () => {
  const author = await server.member();
  const post = await publish(author, 'Market day');
  const comment = await author.call(commentEndpoints.addToPost, {
    ...about(post),
    body: { text: 'Buy now' },
  });
  const listing = await listItem(author);
  const ad = await runAd(author, moderator, 'post', post.id);
  const expected = [
    [target('comment', comment), true, 'Buy now'],
    [target('reel', await publishReel(author, 'Dance')), true, 'Dance'],
    [target('group', await groupOf(author, 'public')), true, 'Oistins gardeners'],
    [target('promotion', ad), true, 'Market day'],
    [target('listing', listing), true, 'Fan'],
    [target('store', { id: listing.storeId }), false, 'Bay Finds'],
    [target('user', author), false, author.user.displayName],
  ] as const;
  for (const [reported, hidden, words] of expected) {
    expect((await reportByAll(reported)).map(({ status }) => status)).toEqual([201, 201, 201]);
    const { content, subject, decisions } = await caseOf(reported);
    expect([content?.hidden, content?.title || content?.text, subject?.id]).toEqual([
      hidden,
      words,
      author.id,
    ]);
    expect(decisions.includes('hide')).toBe(hidden);
  }
  expect((await caseOf(target('comment', comment))).context).toMatchObject([{ text: 'Market day' }]);
  await decide(moderator, target('promotion', ad), 'hide');
  expect(await author.call(promotionEndpoints.get, about(ad))).toMatchObject({ status: 'ended' });

  await report(ann, target('promotion', ad));
  const { body } = await decide(moderator, target('promotion', ad), 'dismiss');
  expect(body).toMatchObject({ status: 'actioned', content: { hidden: true } });
});

test('a member reports only what they can see, and anyone whom they blocked', async () => {
  const [author, teen] = await Promise.all([server.member(), server.teen()]);
  const secret = await publish(author, 'For followers', { visibility: 'followers' });
  const comment = await author.call(commentEndpoints.addToPost, { ...about(secret), body: { text: 'Psst' } });
  const withheld = await say(author, await openThread(author, teen), 'Hello');
  const rum = await listItem(author, { category: 'alcohol' });
  for (const unseen of [
    target('post', secret),
    target('comment', comment),
    target('message', withheld),
    target('listing', rum),
  ]) {
    expect((await report(teen, unseen)).status).toBe(404);
    expect((await moderator.attempt(desk.case, { params: unseen })).status).toBe(404);
  }
  expect((await report(ann, target('listing', rum), { reason: 'under_13' })).status).toBe(422);
  await teen.call(peopleEndpoints.block, about(author));
  expect((await report(author, target('user', teen))).status).toBe(404);
  expect((await report(teen, target('user', author))).status).toBe(201);
});

test('a hidden auction is paused, gets its time back, and is cancelled if the report is upheld', async () => {
  const [seller, bidder] = await Promise.all([server.member(), server.member()]);
  const [kept, banned] = [await listAuction(seller), await listAuction(seller)];
  for (const auction of [kept, banned]) {
    await bid(bidder, auction.id, '50');
    await reportByAll(target('listing', auction));
  }
  expect((await bid(ann, kept.id, '60')).status).toBe(404);
  server.clock.advance(3 * DAY);
  await server.runJobs();
  await decide(moderator, target('listing', kept), 'dismiss');
  await decide(moderator, target('listing', banned), 'hide');

  const resumed = (await bidder.call(listingEndpoints.get, about(kept))) as AuctionListing;
  expect(resumed).toMatchObject({ status: 'active', highBid: '50.00' });
  expect((Date.parse(resumed.auctionEndsAt) - server.clock.now().getTime()) / HOUR).toBeCloseTo(24, 1);
  expect(await seller.call(listingEndpoints.get, about(banned))).toMatchObject({
    status: 'ended',
    highBid: null,
  });
  expect(await noticeTitles(server, bidder)).toEqual(['Auction cancelled']);
  expect((await bidder.call(orderEndpoints.list, { query: { role: 'buyer' } })).items).toEqual([]);
});

test('a hidden message leaves the open chat and the notifications of its recipient', async () => {
  const [sender, recipient] = await Promise.all([server.member(), server.member()]);
  const thread = await openThread(sender, recipient);
  for (const text of ['1', '2', '3', '4', '5', '6']) await say(sender, thread, text);
  const reported = target('message', await say(sender, thread, 'An insult'));
  await report(recipient, reported, { reason: 'abuse' });
  expect((await caseOf(reported)).context.map(({ text }) => text)).toEqual(['2', '3', '4', '5', '6']);

  const socket = await recipient.socket();
  await decide(moderator, reported, 'hide');
  expect((await socket.next('changed')).topics).toEqual(expect.arrayContaining(['messages', 'threads']));
  await socket.close();
  expect(await textsIn(recipient, thread)).not.toContain('An insult');
  expect(await noticeTitles(server, recipient)).toEqual([]);
  expect(await textsIn(sender, thread)).toContain('An insult');
});

test("the queue puts teens' reports first, pages whole, and leaves out the moderator's own case", async () => {
  const [adult, teen, child] = await Promise.all([server.member(), server.teen(), server.member()]);
  const post = await publish(adult, 'Hello');
  await report(ann, target('user', adult));
  await report(ann, target('user', teen));
  await report(teen, target('post', post));
  await report(ann, target('user', child), { reason: 'under_13' });
  await report(ann, target('user', moderator));

  const queue = await everyItem((query) => moderator.call(desk.cases, { query }), 2);
  const ids = queue.map((each) => each.targetId);
  expect(ids.filter((id) => [adult.id, teen.id, post.id, child.id, moderator.id].includes(id))).toEqual([
    teen.id,
    post.id,
    child.id,
    adult.id,
  ]);
  expect(queue).toEqual((await moderator.call(desk.cases, { query: { limit: 50 } })).items);
  expect((await decide(moderator, target('user', moderator), 'dismiss')).status).toBe(404);

  await decide(moderator, target('user', adult), 'dismiss');
  const settled = await everyItem(
    (query) => moderator.call(desk.cases, { query: { ...query, state: 'settled' } }),
    2,
  );
  expect(settled[0]).toMatchObject({ targetId: adult.id, status: 'dismissed' });
  expect(new Set(settled.map((each) => each.targetId)).size).toBe(settled.length);
});

test('a report keeps deleted words for the moderator, until their author is purged', async () => {
  const [author, reporter] = await Promise.all([server.member(), server.member()]);
  const post = await publish(author, 'A threat');
  const group = await groupOf(author, 'public', [ann]);
  const reported = target('post', post);
  await report(reporter, reported, { note: 'It names me' });
  await report(ann, target('group', group));
  await author.call(postEndpoints.remove, about(post));
  await server.db.deleteFrom('users').where('id', '=', reporter.id).execute();
  expect(await caseOf(reported)).toMatchObject({
    content: null,
    reportedText: 'A threat',
    reports: [{ reporter: null, note: null, status: 'open' }],
  });

  await decide(moderator, reported, 'dismiss');
  await server.db.deleteFrom('users').where('id', '=', author.id).execute();
  expect((await moderator.attempt(desk.case, { params: reported })).status).toBe(404);
  expect(await caseOf(target('group', group))).toMatchObject({ subject: null, status: 'open' });
  const { items } = await moderator.call(desk.log, { query: { limit: 1 } });
  expect(items).toMatchObject([{ action: 'dismiss', subject: null, reason: null }]);
});

test("an upheld report cancels a listing's waiting orders, and tells the buyers", async () => {
  const seller = await server.member();
  const listing = await listItem(seller, { quantity: 5 });
  const [waiting, agreed] = [
    await orderAt('placed', ann, seller, listing.id),
    await orderAt('accepted', ben, seller, listing.id),
  ];
  await reportByAll(target('listing', listing));
  expect((await reload(ann, waiting)).status).toBe('placed');
  await decide(moderator, target('listing', listing), 'hide');
  expect(await reload(ann, waiting)).toMatchObject({
    status: 'cancelled',
    reason: 'The listing was taken down after a report.',
  });
  expect(await noticesAbout(server, ann, waiting)).toEqual(['An order was cancelled']);
  expect((await reload(ben, agreed)).status).toBe('accepted');

  // As if it had been placed in the instant of the decision.
  await server.db.updateTable('orders').set({ status: 'placed' }).where('id', '=', waiting.id).execute();
  expect((await tryMove(seller, waiting.id, 'accepted')).status).toBe(409);
  await decide(moderator, target('listing', listing), 'restore');
  expect((await tryMove(seller, waiting.id, 'accepted')).status).toBe(200);
});
