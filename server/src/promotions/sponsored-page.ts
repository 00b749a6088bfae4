import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import { slotsIn } from '@social-commerce/domain/promotions/draw';
import type { ServedPromotion, SponsoredItem } from '@social-commerce/domain/promotions/schemas';
import { ORGANIC_RUN } from '@social-commerce/domain/promotions/terms';
import { z } from 'zod';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { fillSlots, type Placement } from './serve';

/** The organic list's own cursor, the items since the last slot, and the promotion that filled it. */
const positionSchema = z.tuple([z.string().min(1), z.int().min(0).lt(ORGANIC_RUN), idSchema.nullable()]);

interface OrganicList<Item> {
  page: PageQuery;
  read(cursor: string | undefined): Promise<Page<Item>>;
}

/** A page of a list with a card after every 8th item. The cursor carries the count, so no process holds it. */
export async function withSponsored<Item>(
  context: Context,
  viewer: Viewer,
  placement: Placement,
  list: OrganicList<Item>,
): Promise<Page<Item | SponsoredItem>> {
  const { cursor: position, limit } = list.page;
  const [cursor, before, previousId] = position
    ? decodeCursor(position, positionSchema)
    : [undefined, 0, null];
  const cardsFor = (itemCount: number): Promise<ServedPromotion[]> =>
    fillSlots(context, viewer, placement, {
      count: slotsIn(before, itemCount),
      previousId: previousId ?? undefined,
    });

  // Cards for a full page are drawn while the list is read. Matching a search is dearer, so it waits to be needed.
  const [organic, early] = await Promise.all([
    list.read(cursor),
    placement.matching ? null : cardsFor(limit),
  ]);
  const cards = early ?? (await cardsFor(organic.items.length));

  const items: (Item | SponsoredItem)[] = [];
  let [run, lastId] = [before, previousId];
  for (const item of organic.items) {
    items.push(item);
    run = (run + 1) % ORGANIC_RUN;
    const promotion = run === 0 ? cards.shift() : undefined;
    if (!promotion) continue;
    items.push({ kind: 'sponsored', promotion });
    lastId = promotion.id;
  }
  return { items, nextCursor: organic.nextCursor && encodeCursor([organic.nextCursor, run, lastId]) };
}
