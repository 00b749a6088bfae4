import type { Listing } from '@social-commerce/domain/listings/schemas';
import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import { storeEndpoints } from '@social-commerce/domain/stores/endpoints';

import type { Member } from './member';

export type Lister = Member & { list: (title: string, changes?: object) => Promise<Listing> };

/** The member with a store, and a short way to list a sale in it. */
export async function lister(joining: Promise<Member>, currency = 'BBD'): Promise<Lister> {
  const member = await joining;
  await member.call(storeEndpoints.save, { body: { name: 'Bay Finds', currency } });
  const list = (title: string, changes: object = {}) =>
    member.call(listingEndpoints.create, {
      body: { type: 'sale', title, category: 'other', deliveryOptions: ['pickup'], price: '10', ...changes },
    });
  return Object.assign(member, { list });
}

/** Scrolls to the end. `betweenPages` runs after each page but the last. */
export async function scroll(
  member: Member,
  query: object,
  betweenPages?: (page: number) => Promise<unknown>,
) {
  const listings: Listing[] = [];
  for (let page = 0, cursor: string | undefined; ; page++) {
    const { items, nextCursor } = await member.call(searchEndpoints.browse, { query: { ...query, cursor } });
    listings.push(...items.flatMap((item) => (item.kind === 'listing' ? [item.listing] : [])));
    if (!nextCursor) return listings;
    cursor = nextCursor;
    await betweenPages?.(page);
  }
}

export async function titlesFound(member: Member, query: object) {
  return (await scroll(member, query)).map((listing) => listing.title);
}
