import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { restrictedGoodsIn } from '@social-commerce/domain/goods/recognise';
import type { Content, FlagDecision, FlaggedListing } from '@social-commerce/domain/moderation/schemas';
import { sql } from 'kysely';

import { isActive, isTeenMember } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import { announceAuction, cancelAuction } from '../auctions/interventions';
import { notify } from '../notifications/notify';
import { cancelOpenOrders } from '../orders/cancel';
import type { Db } from '../platform/database/tables';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import { pageByTime } from '../platform/paging';
import type { Tx } from '../platform/transaction';
import { contentOf } from '../reports/content';
import { listingChanged } from '../search/listing-changed';
import { AUCTION_STOPPED, endSecondChances } from './live-business';
import { logAction } from './log';

const CONTENT = contentOf('listing', sql.ref('listings.id')).$castTo<Content>();
const REVISION = sql<string>`md5(listings.category || (${CONTENT} - 'hidden')::text)`;

const OUTCOMES = {
  clear: { action: 'clear_flag', title: 'Your listing is now open to all ages' },
  keep: { action: 'keep_flag', title: 'Your listing stays for adults only' },
  remove: { action: 'remove_listing', title: 'A moderator removed your listing' },
} as const;

export function listFlags(db: Db, viewer: Viewer, query: PageQuery): Promise<Page<FlaggedListing>> {
  const waiting = db
    .selectFrom('listings')
    .select(['id', 'category', CONTENT.as('content'), REVISION.as('revision')])
    .select(memberSummary('listings.seller_id').as('seller'))
    .where(sql<boolean>`flagged and status <> 'removed' and ${isActive(sql.ref('listings.seller_id'))}`)
    .where('seller_id', '<>', viewer.id)
    .where(
      sql<boolean>`not exists (select from kept_flags where listing_id = listings.id and revision = ${REVISION})`,
    );
  const oldestFirst = { time: 'listings.created_at', id: 'listings.id', direction: 'asc' } as const;
  return pageByTime(waiting, oldestFirst, query, ({ id, category, content, revision, seller }) => {
    const terms = restrictedGoodsIn(category, [content.title, content.text]).map(({ term }) => term);
    return { id, seller, content, revision, terms };
  });
}

async function removeBannedGoods(tx: Tx, id: string): Promise<void> {
  await cancelAuction(tx, id, AUCTION_STOPPED);
  await endSecondChances(tx, sql`listings.id = ${id}`);
  // Removed first, or the stock that its orders return would be announced.
  await tx.db.updateTable('listings').set({ status: 'removed' }).where('id', '=', id).execute();
  await cancelOpenOrders(tx, sql`orders.listing_id = ${id}`);
  await announceAuction(tx, id);
}

export async function decideFlag(
  tx: Tx,
  viewer: Viewer,
  id: string,
  { decision, reason, revision }: { decision: FlagDecision; reason: string; revision?: string },
): Promise<void> {
  await tx.db.selectFrom('listings').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const listing = await tx.db
    .selectFrom('listings')
    .select(['seller_id', 'store_id', 'title', 'flagged', REVISION.as('revision')])
    .select(isTeenMember(sql.ref('listings.seller_id'), viewer.adultsBornBy).as('by_teen'))
    .where('id', '=', id)
    .where('status', '<>', 'removed')
    .executeTakeFirstOrThrow(() => notFound('listing'));
  if (listing.seller_id === viewer.id)
    throw forbidden('own_listing', 'Another moderator has to judge your listing.');
  if (!listing.flagged) throw conflict('wrong_state', 'This listing is no longer flagged.');
  if (decision === 'keep' && listing.by_teen)
    throw conflict(
      'teen_seller',
      "Its seller is under 18 and can't sell adult goods. Clear it or remove it.",
    );
  if (revision !== undefined && revision !== listing.revision) {
    throw conflict('edited', 'The seller has just edited this listing. Read it again.');
  }

  if (decision === 'clear') {
    await tx.db.updateTable('listings').set({ flagged: false }).where('id', '=', id).execute();
    await listingChanged(tx, id);
  } else if (decision === 'keep') {
    await tx.db
      .insertInto('kept_flags')
      .values({ listing_id: id, revision: listing.revision })
      .onConflict((clash) => clash.column('listing_id').doUpdateSet({ revision: listing.revision }))
      .execute();
  } else {
    await removeBannedGoods(tx, id);
  }
  const { action, title } = OUTCOMES[decision];
  const target =
    decision === 'remove'
      ? { type: 'store' as const, id: listing.store_id }
      : { type: 'listing' as const, id };
  await notify(tx, [
    { userId: listing.seller_id, kind: 'account', title, body: `${listing.title}: ${reason}`, target },
  ]);
  tx.emit({ type: 'data.changed', userId: listing.seller_id, topics: ['listings', 'stores', 'orders'] });
  await logAction(tx, { moderatorId: viewer.id, action, targetType: 'listing', targetId: id, reason });
}
