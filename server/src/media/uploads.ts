import { thumbnailUrl, type MediaKind, type UploadedMedia } from '@social-commerce/domain/media/schemas';
import type { Selectable } from 'kysely';

import type { Db, Tables } from '../platform/database/tables';
import { invalid } from '../platform/http/failure';

export type UploadRow = Selectable<Tables['uploads']>;

export function finished({ url, kind, width, height, duration_sec }: UploadRow): UploadedMedia | null {
  if (url === null || width === null || height === null) return null;
  return {
    url,
    thumbUrl: kind === 'image' ? thumbnailUrl(url) : null,
    width,
    height,
    durationSec: duration_sec,
  };
}

interface Attachment {
  ownerId: string;
  kind: MediaKind;
  /** The request field to name in a refusal. */
  field: string;
  urls: readonly (string | null | undefined)[];
}

/** A member can attach only their own finished uploads. Returns them, in no particular order. */
export async function requireOwnUploads(
  db: Db,
  { ownerId, kind, field, urls }: Attachment,
): Promise<UploadedMedia[]> {
  const wanted = [...new Set(urls.filter((url) => typeof url === 'string'))];
  if (wanted.length === 0) return [];
  const rows = await db
    .selectFrom('uploads')
    .selectAll()
    .where('url', 'in', wanted)
    .where('owner_id', '=', ownerId)
    .where('kind', '=', kind)
    // Holds off the sweep of unused uploads until the attaching transaction ends.
    .forShare()
    .execute();
  if (rows.length < wanted.length)
    throw invalid(field, `Use a ${kind === 'image' ? 'picture' : 'video'} that you uploaded.`);
  return rows.flatMap((row) => finished(row) ?? []);
}
