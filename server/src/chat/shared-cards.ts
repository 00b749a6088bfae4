import type { SharedCard, SharedItem } from '@social-commerce/domain/chat/schemas';
import { toOptionalAmount, type Cents } from '@social-commerce/domain/money/amount';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { listingVisible } from '../access/listings';
import { postVisible } from '../access/posts';
import { reelVisible } from '../access/reels';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';

const EXCERPT_CHARACTERS = sql.lit(200);

export interface CardRow extends Omit<SharedCard, 'offer'> {
  offer: (Omit<NonNullable<SharedCard['offer']>, 'amount'> & { amount: Cents | null }) | null;
}

/** A shared item as this reader may see it now, or null. A message keeps only the item's id. */
export function sharedCard(
  reader: Viewer,
  type: Expression<unknown>,
  id: Expression<unknown>,
): RawBuilder<CardRow | null> {
  return sql`case ${type}
    when 'post' then (
      select json_build_object(
        'id', posts.id, 'byline', (select display_name from users where users.id = posts.author_id),
        'text', left(posts.text, ${EXCERPT_CHARACTERS}), 'imageUrl', posts.media_urls[1], 'offer', null
      )
      from posts where posts.id = ${id} and ${postVisible(reader)}
    )
    when 'reel' then (
      select json_build_object(
        'id', reels.id, 'byline', (select display_name from users where users.id = reels.author_id),
        'text', left(reels.caption, ${EXCERPT_CHARACTERS}), 'imageUrl', reels.thumb_url, 'offer', null
      )
      from reels where reels.id = ${id} and ${reelVisible(reader)}
    )
    when 'listing' then (
      select json_build_object(
        'id', listings.id, 'byline', (select name from stores where stores.id = listings.store_id),
        'text', listings.title, 'imageUrl', listings.photo_urls[1],
        'offer', json_build_object(
          'type', listings.type, 'status', listings.status, 'currency', listings.currency,
          'amount', coalesce(listings.high_bid, listings.start_bid, listings.price)
        )
      )
      from listings where listings.id = ${id} and ${listingVisible(reader)}
    )
  end`;
}

export function presentCard({ offer, ...card }: CardRow): SharedCard {
  return { ...card, offer: offer && { ...offer, amount: toOptionalAmount(offer.amount) } };
}

/** Nobody shares what they can't see themselves. */
export async function requireShareable(db: Db, sender: Viewer, { type, id }: SharedItem): Promise<void> {
  const { card } = await db
    .selectNoFrom(sharedCard(sender, sql`${type}::text`, sql`${id}::uuid`).as('card'))
    .executeTakeFirstOrThrow();
  if (!card) throw notFound(type);
}
