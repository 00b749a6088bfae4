import { z } from 'zod';

import { exactText } from '../api/fields';

const MEGABYTE = 1024 * 1024;

export const mediaKindSchema = z.enum(['image', 'video'], 'Choose image or video.');
export type MediaKind = z.output<typeof mediaKindSchema>;

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = { image: 10 * MEGABYTE, video: 100 * MEGABYTE };
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_VIDEO_SECONDS = 60;

/** The `url` that an upload answered with. */
export const mediaUrlSchema = exactText(300).min(1, 'Upload the file first.');

export const uploadedMediaSchema = z.object({
  url: z.string(),
  /** Images only. */
  thumbUrl: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  /** Videos only. */
  durationSec: z.number().nullable(),
});
export type UploadedMedia = z.output<typeof uploadedMediaSchema>;

/** Every stored image has a small copy beside it, for grids and avatars. */
export function thumbnailUrl(imageUrl: string): string {
  return imageUrl.replace(/(\.\w+)$/, '.thumb$1');
}
