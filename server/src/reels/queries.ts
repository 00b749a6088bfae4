import type { Reel } from '@social-commerce/domain/reels/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import { reelVisible } from '../access/reels';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { engagement, presentPublished, type PublishedRow } from '../posts/subjects';

type ReelRow = Selectable<Tables['reels']> & PublishedRow & { aspect_ratio: number | null };

/** The reels that the viewer may see, with all that `presentReel` needs. */
export function selectReels(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'reels', ReelRow> {
  return db
    .selectFrom('reels')
    .selectAll('reels')
    .select([
      memberSummary('reels.author_id').as('author'),
      engagement(viewer, 'reel').as('engagement'),
      sql<
        number | null
      >`(select width::float8 / nullif(height, 0) from uploads where url = reels.video_url)`.as(
        'aspect_ratio',
      ),
    ])
    .where(reelVisible(viewer));
}

export function presentReel(row: ReelRow, viewer: Viewer): Reel {
  return {
    ...presentPublished(row, row.author_id === viewer.id),
    videoUrl: row.video_url,
    thumbUrl: row.thumb_url,
    aspectRatio: row.aspect_ratio ?? 1,
    durationSec: row.duration_sec,
    caption: row.caption,
    likeCount: row.engagement.likes,
  };
}

export async function loadReel(db: Db, viewer: Viewer, id: string): Promise<Reel> {
  const row = await selectReels(db, viewer)
    .where('reels.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('reel'));
  return presentReel(row, viewer);
}
