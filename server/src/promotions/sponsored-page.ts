import { idSchema } from '@social-commerce/domain/api/fields';
import type { Page } from '@social-commerce/domain/api/page';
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
  cursor: string | undefined;
  read(cursor: string | undefined): Promise<Page<Item>>;
}

/** A page of a list with a card after every 8th item. The cursor carries the count, so no process holds it. */
export async function withSponsored<Item>(
  context: Context,
  viewer: Viewer,
  placement: Placement,
  list: OrganicList<Item>,
): Promise<Page<Item | SponsoredItem>> {
  const [cursor, before, previousId] = list.cursor
    ? decodeCursor(list.cursor, positionSchema)
    : [undefined, 0, null];
  const organic = await list.read(cursor);
  const slots = slotsIn(before, organic.items.length);
  let cards: ServedPromotion[] = [];
  try {
    if (slots > 0)
      cards = await fillSlots(context, viewer, placement, { slots, previousId: previousId ?? undefined });
  } catch (error) {
    context.log.error({ err: error }, 'A list went out without its ads');
  }

  const lastId = cards.at(-1)?.id ?? previousId;
  const items: (Item | SponsoredItem)[] = [];
  let run = before;
  for (const item of organic.items) {
    items.push(item);
    run = (run + 1) % ORGANIC_RUN;
    const promotion = run === 0 ? cards.shift() : undefined;
    if (promotion) items.push({ kind: 'sponsored', promotion });
  }
  return { items, nextCursor: organic.nextCursor && encodeCursor([organic.nextCursor, run, lastId]) };
}
