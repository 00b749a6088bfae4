import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { commentEndpoints } from '@social-commerce/domain/comments/endpoints';
import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { peopleEndpoints } from '@social-commerce/domain/people/endpoints';
import { reviewEndpoints } from '@social-commerce/domain/reviews/endpoints';
import { savedSearchEndpoints } from '@social-commerce/domain/saved-searches/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';
import { watchlistEndpoints } from '@social-commerce/domain/watchlist/endpoints';
import { yardSaleEndpoints } from '@social-commerce/domain/yard-sales/endpoints';

import { DAY } from '../../server/src/platform/clock';
import { openThread, say } from '../../server/testing/chat';
import type { TestServer } from '../../server/testing/harness';
import { bid, listAuction } from '../../server/testing/market';
import type { Member } from '../../server/testing/member';
import { report, target } from '../../server/testing/moderation';
import { listGoods, orderAt, SHOP_PIN, tryMove } from '../../server/testing/orders';
import { about, follow, startGroup } from '../../server/testing/people';
import { publish, publishReel } from '../../server/testing/posts';
import { runAd, tryPromote } from '../../server/testing/promotions';

const NAME = 'Maximiliana Wolfeschlegelsteinhausen-Brathwaite Jr';
const PLACE = 'Saint Philip and Christ Church Antiques and Collectors Guild';
const TITLE = 'Hand-carved nineteenth-century mahogany four-poster bed with its original canopy';
const TEXT = `Kept in one family for a century. See https://example.com/${'unbroken'.repeat(8)} for more.`;

export interface World {
  member: Member;
  teen: Member;
  suspended: Member;
  /** The id of something in this world, or else one that leads nowhere. */
  ids: (name: string) => string;
}

function longNamed(): { displayName: string; handle: string } {
  return { displayName: NAME, handle: `wm${randomUUID().replaceAll('-', '').slice(0, 18)}` };
}

/** Accounts that have done nothing yet. The member is a moderator, so that the desk opens too. */
export async function emptyWorld(server: TestServer): Promise<World> {
  const [member, teen, suspended] = await Promise.all([
    server.moderator(longNamed()),
    server.teen(longNamed()),
    server.member(longNamed()),
  ]);
  await member.call(moderationEndpoints.suspend, { ...about(suspended), body: { reason: TEXT } });
  return { member, teen, suspended, ids: () => randomUUID() };
}

async function trade(server: TestServer, member: Member, friend: Member, rival: Member) {
  const goodsOf = async (seller: Member) => ({
    title: TITLE,
    description: TEXT,
    photoUrls: [(await seller.upload()).url],
    location: { ...SHOP_PIN, label: PLACE },
  });
  const [theirs, mine] = [await goodsOf(friend), await goodsOf(member)];
  const stock = { price: '123456.78', quantity: 1000 };

  const lost = await listAuction(friend, theirs);
  await bid(member, lost.id, '12345.50');
  await bid(rival, lost.id, '23456');
  server.clock.advance(DAY);
  await server.runJobs();
  const wins = await rival.call(orderEndpoints.list, { query: { role: 'buyer' } });
  for (const win of wins.items) await tryMove(rival, win.id, 'cancelled');
  const secondChance = await friend.call(auctionEndpoints.offerSecondChance, { ...about(lost), body: {} });

  const lots = [1, 2, 3].map(() => ({ title: TITLE, photoUrl: theirs.photoUrls[0], startBid: '12345.50' }));
  const yardSale = await friend.call(yardSaleEndpoints.create, {
    body: { lots, location: theirs.location, deliveryOptions: ['pickup'], auctionDays: 3 },
  });
  const lot = await listAuction(friend, { ...theirs, buyNowPrice: '234567.50' });
  await member.call(watchlistEndpoints.watch, about(lot));
  await bid(member, lot.id, '100000');
  await bid(rival, lot.id, '123456.50');
  const ownLot = await listAuction(member, mine);
  await bid(rival, ownLot.id, '123456.50');

  const goods = await listGoods(friend, { ...theirs, ...stock });
  const ownGoods = await listGoods(member, { ...mine, ...stock });
  await listGoods(member, { ...mine, title: 'Aged rum, one case' });
  for (const order of [
    await orderAt('completed', member, friend, goods.id),
    await orderAt('completed', friend, member, ownGoods.id),
  ]) {
    for (const party of [member, friend])
      await party.call(reviewEndpoints.write, { ...about(order), body: { stars: 4, text: TEXT } });
  }
  const purchase = await orderAt('ready', member, friend, goods.id);
  const stuck = await orderAt('ready', rival, friend, goods.id);
  await rival.call(orderEndpoints.askForHelp, { ...about(stuck), body: { message: TEXT } });
  const sale = await orderAt('placed', friend, member, ownGoods.id);

  for (const seller of [member, friend])
    await seller.call(storeEndpoints.save, { body: { name: PLACE, description: TEXT } });
  await member.call(savedSearchEndpoints.save, { body: { q: TITLE.slice(0, 60), placeLabel: PLACE } });
  const store = { id: yardSale.storeId };
  return { secondChance, yardSale, lot, ownLot, goods, ownGoods, purchase, sale, store };
}

async function socialise(server: TestServer, member: Member, friend: Member, rival: Member) {
  await follow(member, friend);
  await follow(rival, friend);
  await follow(friend, member);
  await member.call(accountEndpoints.editMe, { body: { bio: TEXT, approveFollowers: true } });
  await rival.call(peopleEndpoints.follow, about(member));
  await member.call(peopleEndpoints.block, about(await server.member(longNamed())));

  const group = await startGroup(member, { name: PLACE, description: TEXT });
  for (const asker of [friend, rival]) await asker.call(groupEndpoints.join, about(group));
  await member.call(groupEndpoints.approve, { params: { id: group.id, userId: friend.id } });
  await startGroup(rival, { name: PLACE, description: TEXT, privacy: 'public' });
  await publish(member, TEXT);
  const post = await publish(friend, TEXT, { mediaUrls: [(await friend.upload()).url] });
  await publish(friend, TEXT, { groupId: group.id });
  const reel = await publishReel(friend, TEXT);
  await rival.call(commentEndpoints.addToPost, { ...about(post), body: { text: TEXT } });
  await rival.call(commentEndpoints.addToReel, { ...about(reel), body: { text: TEXT } });
  await report(rival, target('post', post), { note: TEXT });

  const thread = { id: await openThread(member, friend) };
  for (const sender of [member, friend]) await say(sender, thread.id, TEXT);
  return { group, post, reel, thread };
}

/** Something on every screen, with names and titles at their limits and prices of six figures. */
export async function longWorld(server: TestServer): Promise<World> {
  server.clock.set(Date.now() - DAY);
  const [world, friend, rival, reviewer] = await Promise.all([
    emptyWorld(server),
    server.member(longNamed()),
    server.member(longNamed()),
    server.moderator(longNamed()),
  ]);
  const { member } = world;
  const market = await trade(server, member, friend, rival);
  const things: Record<string, { id: string }> = {
    ...market,
    ...(await socialise(server, member, friend, rival)),
    friend,
    promotion: await runAd(member, reviewer, 'listing', market.ownGoods.id),
  };
  await runAd(friend, reviewer, 'listing', market.goods.id);
  await tryPromote(friend, 'listing', market.lot.id);
  return { ...world, ids: (name) => things[name]?.id ?? name };
}
