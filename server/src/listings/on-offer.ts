import type { Listing } from '@social-commerce/domain/listings/schemas';
import { LRUCache } from 'lru-cache';

import { listingOnOffer } from '../access/listings';
import type { Viewer } from '../access/viewer';
import { perServer, type Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { amongIds, readTemplate } from '../platform/read-template';
import { presentListing, selectListings, strangerStamp } from './queries';

const MAX_KEPT = 2000;

interface Stamped {
  id: string;
  /** `strangerStamp`, from a query that has just found the listing on offer to this viewer. */
  stamp: string | null;
}

function selectOnOffer(
  db: Db,
  viewer: Viewer,
  { ids }: { ids: string[] },
): ReturnType<typeof selectListings> {
  return selectListings(db, viewer).where(amongIds('listings.id', ids)).where(listingOnOffer(viewer));
}

const readByIds = readTemplate(selectOnOffer);
const readWithStamps = readTemplate((db, viewer, wanted: { ids: string[] }) =>
  selectOnOffer(db, viewer, wanted).select(strangerStamp(viewer).as('stamp')),
);

/** Most members open the same few pages of the Market, and see each listing alike. */
const keptListings = perServer(
  () => new LRUCache<string, { stamp: string; listing: Listing }>({ max: MAX_KEPT }),
);

/** In the order asked, without any that are no longer on offer. */
export async function loadOnOffer(db: Db, viewer: Viewer, ids: string[]): Promise<Listing[]> {
  const rows = ids.length > 0 ? await readByIds(db, viewer, { ids }) : [];
  const found = new Map(rows.map((row) => [row.listing.id, presentListing(row, viewer)]));
  return ids.flatMap((id) => found.get(id) ?? []);
}

/** Like `loadOnOffer`, but reads only those that have changed. Callers share the objects, so must not change them. */
export async function loadKept(context: Context, viewer: Viewer, wanted: Stamped[]): Promise<Listing[]> {
  const kept = keptListings(context);
  const found = new Map<string, Listing>();
  const ids: string[] = [];
  for (const { id, stamp } of wanted) {
    const known = kept.get(id);
    if (known && known.stamp === stamp) found.set(id, known.listing);
    else ids.push(id);
  }
  for (const row of ids.length > 0 ? await readWithStamps(context.db, viewer, { ids }) : []) {
    const listing = presentListing(row, viewer);
    found.set(listing.id, listing);
    if (row.stamp !== null) kept.set(listing.id, { stamp: row.stamp, listing });
  }
  return wanted.flatMap(({ id }) => found.get(id) ?? []);
}
