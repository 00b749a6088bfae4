import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { SellerRecord } from '@social-commerce/domain/reviews/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { listingVisible } from '../access/listings';
import type { Viewer } from '../access/viewer';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { readTemplate } from '../platform/read-template';
import { sellerRecord } from '../reviews/record';
import { presentListing, selectListings, type ListingRow } from './queries';
import { relistable } from './relist';

type Note = NonNullable<Listing['notes']>[number];

interface DetailRow extends ListingRow {
  flagged: boolean;
  relisted_as: string | null;
  store_logo_url: string | null;
  seller_record: SellerRecord;
  notes: Note[] | null;
  can_relist: boolean;
  open_order_id: string | null;
}

const STORE_LOGO = sql<string | null>`(select logo_url from stores where stores.id = listings.store_id)`.as(
  'store_logo_url',
);
const SELLER_RECORD = sellerRecord('listings.seller_id').as('seller_record');
const NOTES = sql<Note[] | null>`case when listings.type = 'auction' then (
  select json_agg(json_build_object('id', id, 'text', text, 'createdAt', created_at) order by created_at, id)
  from listing_notes where listing_id = listings.id
) end`.as('notes');

/** All that `presentDetails` needs. The caller adds `listingVisible`. */
export function selectDetails(
  db: Db,
  viewer: Viewer,
  now: Date,
): SelectQueryBuilder<Tables, 'listings', DetailRow> {
  const canRelist = sql<boolean>`case when listings.seller_id = ${viewer.id} then ${relistable(now)} else false end`;
  const openOrder = sql<string | null>`(
    select id from orders
    where listing_id = listings.id and buyer_id = ${viewer.id} and status not in ('completed', 'cancelled')
    order by created_at desc limit 1
  )`;
  return selectListings(db, viewer).select([
    'listings.flagged',
    'listings.relisted_as',
    STORE_LOGO,
    SELLER_RECORD,
    NOTES,
    canRelist.as('can_relist'),
    openOrder.as('open_order_id'),
  ]);
}

export function presentDetails(row: DetailRow, viewer: Viewer): Listing {
  return Object.assign(presentListing(row, viewer), {
    storeLogoUrl: row.store_logo_url,
    sellerRecord: row.seller_record,
    notes: (row.notes ?? []).map((note) => ({ ...note, createdAt: new Date(note.createdAt).toISOString() })),
    flagged: row.flagged && row.listing.seller.id === viewer.id,
    canRelist: row.can_relist && viewer.abilities.createAuctions,
    relistedAsId: row.relisted_as,
    openOrderId: row.open_order_id,
  });
}

const readDetails = readTemplate((db, viewer, { id, now }: { id: string; now: Date }) =>
  selectDetails(db, viewer, now).where('listings.id', '=', id).where(listingVisible(viewer)),
);

export async function loadListing(db: Db, viewer: Viewer, id: string, now: Date): Promise<Listing> {
  const [row] = await readDetails(db, viewer, { id, now });
  if (!row) throw notFound('listing');
  return presentDetails(row, viewer);
}
