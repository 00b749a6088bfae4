import { deletionEndpoints } from '@social-commerce/domain/deletion/endpoints';
import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';
import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';

import type { Member } from '../testing/member';
import { at } from './row';
import { PLANTED } from './secrets';
import type { People } from './world';
import type { Market } from './world-market';
import type { Social } from './world-social';

async function seedPromotions({ owner, applicant, moderator }: People, market: Market, social: Social) {
  const submit = (member: Member, targetType: string, { id }: { id: string }) =>
    member.call(promotionEndpoints.create, { body: { targetType, targetId: id, tier: 'small', days: 3 } });
  const run = async (member: Member, targetType: string, target: { id: string }, teenSafe: boolean) =>
    moderator.call(
      promotionEndpoints.review,
      at(await submit(member, targetType, target), { decision: 'approve', teenSafe }),
    );
  const promotions = {
    pendingPromotion: await submit(owner, 'reel', social.reel),
    promotion: await run(owner, 'listing', market.auction, true),
    // A moderator's slip: the goods must stay away from teens all the same.
    alcoholPromotion: await run(owner, 'listing', market.adultSale, true),
    adultsPromotion: await run(applicant, 'post', social.advertisedPost, false),
  };
  const { items } = await owner.call(postEndpoints.feed, { query: {} });
  return { ...promotions, viewToken: items.find((item) => item.kind === 'sponsored')!.promotion.viewToken };
}

export async function seedDesk(people: People, market: Market, social: Social) {
  const { moderator, suspended, partner, applicant, youth, leaver } = people;
  const report = (reporter: Member, targetType: string, { id }: { id: string }) =>
    reporter.call(reportEndpoints.create, {
      body: { targetType, targetId: id, reason: 'scam', note: PLANTED.reportNote },
    });
  for (const reporter of [partner, applicant, youth]) {
    await report(reporter, 'listing', market.hiddenSale);
    await report(reporter, 'post', social.hiddenPost);
  }
  await report(partner, 'listing', market.auction);
  await moderator.call(moderationEndpoints.suspend, at(suspended, { reason: 'Scams' }));
  await leaver.call(deletionEndpoints.request, { body: { password: leaver.password } });
  const [helpRequest] = (await moderator.call(orderEndpoints.helpQueue, { query: {} })).items;
  return { helpRequest: helpRequest!, ...(await seedPromotions(people, market, social)) };
}
