import type { Preview, Target } from '@social-commerce/domain/promotions/schemas';
import type { TargetType } from '@social-commerce/domain/promotions/terms';
import { sql, type RawBuilder } from 'kysely';

import type { Viewer } from '../access/viewer';
import { presentListing, selectListings, type ListingRow } from '../listings/queries';
import type { Db } from '../platform/database/tables';

const TITLE_CHARACTERS = 80;

/** Of the row in `promotions`, unless it promotes a listing. */
export const PLAIN_PREVIEW = sql<Preview | null>`case promotions.target_type
  when 'post' then (
    select json_build_object('type', 'post', 'text', text, 'mediaUrls', media_urls)
    from posts where id = promotions.target_id
  )
  when 'reel' then (
    select json_build_object(
      'type', 'reel', 'caption', caption, 'videoUrl', video_url, 'thumbUrl', thumb_url, 'durationSec', duration_sec
    )
    from reels where id = promotions.target_id
  )
  when 'store' then (
    select json_build_object('type', 'store', 'name', name, 'description', description, 'logoUrl', logo_url)
    from stores where id = promotions.target_id
  )
end`;

/** The columns of a listing that is joined to a promotion are all null when it promotes something else. */
export function presentPreview(
  row: { plain_preview: Preview | null; listing: ListingRow['listing'] | null },
  viewer: Viewer,
): Preview | null {
  if (!row.listing?.id) return row.plain_preview;
  const listing = presentListing({ listing: row.listing }, viewer);
  return listing.status === 'removed' ? null : { type: 'listing', listing };
}

/** By target id. It applies no access rule: it is for the owner and for moderators. */
export async function loadPreviews(
  db: Db,
  viewer: Viewer,
  targets: readonly Target[],
): Promise<Map<string, Preview | null>> {
  const asked = sql<{ target_type: TargetType; target_id: string }>`(
    select "targetType" as target_type, "targetId" as target_id
    from json_to_recordset(${JSON.stringify(targets)}) as target ("targetType" text, "targetId" uuid)
  )`;
  const rows = await selectListings(db, viewer)
    .rightJoin(asked.as('promotions'), 'promotions.target_id', 'listings.id')
    .select(['promotions.target_id', PLAIN_PREVIEW.as('plain_preview')])
    .execute();
  return new Map(rows.map((row) => [row.target_id, presentPreview(row, viewer)]));
}

const WORDING: Record<TargetType, { table: string; column: string }> = {
  post: { table: 'posts', column: 'text' },
  reel: { table: 'reels', column: 'caption' },
  listing: { table: 'listings', column: 'title' },
  store: { table: 'stores', column: 'name' },
};

/** The target's title or first words, on one line. Without any, its type. */
export function titleOf(type: TargetType, id: string): RawBuilder<string> {
  const { table, column } = WORDING[type];
  return sql`coalesce(nullif((
    select left(regexp_replace(${sql.ref(column)}, '[[:space:]]+', ' ', 'g'), ${sql.lit(TITLE_CHARACTERS)})
    from ${sql.table(table)} where id = ${id}
  ), ''), initcap(${sql.lit(type)}))`;
}
