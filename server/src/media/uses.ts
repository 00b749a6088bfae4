import { sql, type RawBuilder } from 'kysely';

interface Use {
  table: string;
  column: string;
  /** A member attaches only their own uploads, so this column narrows the search to their rows. */
  owner?: string;
}

/** Every column that can hold an upload's URL. A test fails when one is missing. */
export const MEDIA_USES: readonly Use[] = [
  { table: 'users', column: 'avatar_url', owner: 'id' },
  { table: 'stores', column: 'logo_url', owner: 'owner_id' },
  { table: 'listings', column: 'photo_urls', owner: 'seller_id' },
  { table: 'orders', column: 'photo_url', owner: 'seller_id' },
  { table: 'posts', column: 'media_urls', owner: 'author_id' },
  { table: 'reels', column: 'video_url', owner: 'author_id' },
  { table: 'reels', column: 'thumb_url', owner: 'author_id' },
  { table: 'messages', column: 'image_url', owner: 'sender_id' },
  { table: 'groups', column: 'cover_url' },
];

function usedBy({ table, column, owner }: Use): RawBuilder<boolean> {
  const held = sql.id(table, column);
  return sql`exists (
    select from ${sql.id(table)}
    where uploads.url = ${column.endsWith('_urls') ? sql`any(${held})` : held}
    ${owner ? sql`and ${sql.id(table, owner)} = uploads.owner_id` : sql``}
  )`;
}

export const uploadInUse = sql<boolean>`(${sql.join(MEDIA_USES.map(usedBy), sql` or `)})`;
