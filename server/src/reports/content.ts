import type { Content } from '@social-commerce/domain/moderation/schemas';
import type { ReportTarget, ReportTargetType } from '@social-commerce/domain/reports/schemas';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Db } from '../platform/database/tables';
import { TARGETS } from './targets';

interface Columns {
  title?: string;
  text: string;
  images?: string;
  video?: string;
  hidden?: string;
}

const COLUMNS: Record<Exclude<ReportTargetType, 'promotion'>, Columns> = {
  post: { text: 'text', images: 'media_urls' },
  comment: { text: 'text' },
  reel: { text: 'caption', images: 'array[thumb_url]', video: 'video_url' },
  listing: {
    title: 'title',
    text: `concat_ws(E'\\n', nullif(description, ''), location_label, (
      select string_agg(note.text, E'\\n' order by note.created_at, note.id)
      from listing_notes as note where note.listing_id = target.id
    ))`,
    images: 'photo_urls',
  },
  store: { title: 'name', text: 'description', images: 'array[logo_url]', hidden: 'false' },
  group: { title: 'name', text: 'description', images: 'array[cover_url]' },
  message: { text: `coalesce(text, 'Shared a ' || shared_type, '')`, images: 'array[image_url]' },
  user: { title: 'display_name', text: 'bio', images: 'array[avatar_url]', hidden: 'false' },
};

type Id = string | Expression<unknown>;

function ownContent(type: keyof typeof COLUMNS, id: Id): RawBuilder<unknown> {
  const { title = "''", text, images = "'{}'::text[]", video = 'null', hidden = 'hidden' } = COLUMNS[type];
  const fields = `'title', ${title}, 'text', ${text}, 'imageUrls', array_remove(${images}, null),
    'videoUrl', ${video}, 'hidden', ${hidden}`;
  return sql`(
    select jsonb_build_object(${sql.raw(fields)}) from ${sql.table(TARGETS[type].table)} as target
    where target.id = ${id}
  )`;
}

function byType<Type extends string>(
  typeColumn: string,
  types: readonly Type[],
  select: (type: Type) => RawBuilder<unknown>,
): RawBuilder<Content | null> {
  const arms = types.map((type) => sql`when ${sql.lit(type)} then ${select(type)}`);
  return sql`case ${sql.ref(typeColumn)} ${sql.join(arms, sql` `)} end`;
}

/** Selects a target's content, whoever may see it. An ad's content is that of what it promotes. */
export function contentOf(type: ReportTargetType, id: Id): RawBuilder<Content | null> {
  if (type !== 'promotion') return ownContent(type, id).$castTo();
  const promoted = byType('ad.target_type', ['post', 'reel', 'listing', 'store'], (promotedType) =>
    ownContent(promotedType, sql.ref('ad.target_id')),
  );
  return sql`(
    select ${promoted} || jsonb_build_object('hidden', ad.hidden) from promotions as ad where ad.id = ${id}
  )`;
}

/** The same for rows of mixed types. */
export function contentOfEach(typeColumn: string, idColumn: string): RawBuilder<Content | null> {
  const types = Object.keys(TARGETS) as ReportTargetType[];
  return byType(typeColumn, types, (type) => contentOf(type, sql.ref(idColumn)));
}

export async function loadContent(db: Db, { targetType, targetId }: ReportTarget): Promise<Content | null> {
  const row = await db.selectNoFrom(contentOf(targetType, targetId).as('content')).executeTakeFirstOrThrow();
  return row.content;
}

export function wordsIn(content: Content | null): string {
  return [content?.title, content?.text].filter(Boolean).join('\n');
}
