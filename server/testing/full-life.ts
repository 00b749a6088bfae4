import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { reactionEndpoints } from '@social-commerce/domain/reactions/endpoints';
import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';
import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { savedSearchEndpoints } from '@social-commerce/domain/saved-searches/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { watchlistEndpoints } from '@social-commerce/domain/watchlist/endpoints';
import { sql } from 'kysely';

import { issueResetCode } from '../src/accounts/reset-codes';
import { DAY } from '../src/platform/clock';
import { transact } from '../src/platform/transaction';
import { openThread, say } from './chat';
import type { TestServer } from './harness';
import { listAuction } from './market';
import type { Member } from './member';
import { listGoods, orderAt, tryMove } from './orders';
import { about, follow, startGroup } from './people';
import { groupOf, publish, publishReel } from './posts';
import { adsInHome, runAd, sendEvent } from './promotions';

/** In everything that the member writes, and in nothing else. */
export const MARK = 'zanzibar';

interface Cast {
  server: TestServer;
  member: Member;
  friend: Member;
  rival: Member;
  moderator: Member;
  photo: () => Promise<string>;
}

export async function tableNames({ db }: TestServer) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema() and tablename not like 'kysely%'
    order by 1`.execute(db);
  return rows.map((row) => row.name);
}

async function socialise({ server, member, friend, rival, photo }: Cast) {
  await member.call(accountEndpoints.editMe, { body: { bio: `${MARK} bio`, avatarUrl: await photo() } });
  await follow(member, friend);
  await follow(friend, member);
  await member.call(peopleEndpoints.block, about(await server.member()));
  const post = await publish(member, `${MARK} post`, { mediaUrls: [await photo()], clientId: 'first' });
  await publishReel(member, `${MARK} reel`);
  const theirs = await publish(friend, 'Fish fry tonight');
  await member.call(commentEndpoints.addToPost, { ...about(theirs), body: { text: `${MARK} comment` } });
  await member.call(reactionEndpoints.likePost, about(theirs));
  const thread = await openThread(member, friend);
  await say(member, thread, { text: `${MARK} message`, imageUrl: await photo() });
  await say(friend, thread, 'See you there');

  const founded = { privacy: 'public', description: `${MARK} group`, coverUrl: await photo() };
  const group = await startGroup(member, founded);
  await rival.call(groupEndpoints.join, about(group));
  await friend.call(groupEndpoints.join, about(group));
  await startGroup(member, { name: `${MARK} alone` });
  const { id } = await groupOf(friend, 'public', [member]);
  await friend.call(groupEndpoints.remove, { params: { id, userId: member.id } });
  return { post, theirs, group };
}

async function trade({ member, friend, photo }: Cast) {
  const goods = {
    title: `${MARK} lamp`,
    description: `${MARK} text`,
    photoUrls: [await photo()],
    quantity: 3,
  };
  const listing = await listGoods(member, {
    ...goods,
    location: { lat: 13.123456, lng: -59.5, label: MARK },
  });
  const sale = await orderAt('completed', friend, member, listing.id);
  await member.call(reviewEndpoints.write, { ...about(sale), body: { stars: 5, text: `${MARK} review` } });
  await friend.call(reviewEndpoints.write, { ...about(sale), body: { stars: 4, text: 'A good lamp' } });
  await tryMove(
    member,
    (await orderAt('accepted', friend, member, listing.id)).id,
    'cancelled',
    `${MARK} reason`,
  );

  await member.call(savedSearchEndpoints.save, { body: { q: 'kettle', placeLabel: `${MARK} place` } });
  const kettle = await listGoods(friend, { title: 'Kettle', deliveryOptions: ['shipping'] });
  const purchase = await member.call(orderEndpoints.place, {
    body: {
      listingId: kettle.id,
      delivery: 'shipping',
      shippingAddress: `12 ${MARK} Road`,
      note: `${MARK} note`,
    },
  });
  for (const status of ['accepted', 'ready']) await tryMove(friend, purchase.id, status);
  await member.call(orderEndpoints.askForHelp, { ...about(purchase), body: { message: `${MARK} help` } });
  await tryMove(friend, purchase.id, 'delivered');
  await tryMove(member, purchase.id, 'completed');
  return { listing, sale, purchase };
}

async function bidAndAuction({ server, member, friend, rival }: Cast) {
  const own = await listAuction(member, { title: `${MARK} chair`, auctionDays: 7 });
  await member.call(listingEndpoints.addNote, { ...about(own), body: { text: `${MARK} dated note` } });
  await rival.call(auctionEndpoints.bid, { ...about(own), body: { maxAmount: '987.65' } });

  const lot = await listAuction(friend);
  await member.call(watchlistEndpoints.watch, about(lot));
  await member.call(auctionEndpoints.bid, { ...about(lot), body: { amount: '60.50' } });
  await rival.call(auctionEndpoints.bid, { ...about(lot), body: { amount: '70' } });
  server.clock.advance(DAY);
  await server.runJobs();
  const { items } = await rival.call(orderEndpoints.list, { query: { role: 'buyer' } });
  await tryMove(rival, items[0]!.id, 'cancelled');
  await friend.call(auctionEndpoints.offerSecondChance, { ...about(lot), body: {} });
  return { own, lot };
}

/** A member who has used every feature, and so has a row in every table. Their auction is live, with a bid. */
export async function liveFullLife(server: TestServer) {
  const [member, friend, rival, moderator] = await Promise.all([
    server.member({ handle: `${MARK}_z`, displayName: `Zed ${MARK}`, birthDate: '1983-04-09' }),
    server.member(),
    server.member(),
    server.moderator(),
  ]);
  const cast = { server, member, friend, rival, moderator, photo: async () => (await member.upload()).url };
  const life = {
    ...cast,
    ...(await socialise(cast)),
    ...(await trade(cast)),
    ...(await bidAndAuction(cast)),
  };
  await member.call(storeEndpoints.save, { body: { name: `${MARK} store`, logoUrl: await cast.photo() } });
  await transact(server.context, (tx) => issueResetCode(server.context, tx, member.id, DAY));

  const ad = await runAd(friend, moderator, 'post', life.theirs.id);
  for (let count = 0; count < 8; count++) await publish(friend, 'More news');
  await sendEvent(member, (await adsInHome(member))[0], 'view');
  await member.call(promotionEndpoints.hide, about(ad));
  await runAd(member, moderator, 'listing', life.listing.id);

  await member.call(reportEndpoints.create, {
    body: { targetType: 'post', targetId: life.theirs.id, reason: 'spam', note: `${MARK} report` },
  });
  const target = { targetType: 'post', targetId: life.post.id } as const;
  await rival.call(reportEndpoints.create, {
    body: { ...target, reason: 'abuse', note: 'Told in confidence' },
  });
  await moderator.call(moderationEndpoints.decide, {
    params: target,
    body: { decision: 'dismiss', reason: `"${MARK} post" is harmless` },
  });
  return life;
}
