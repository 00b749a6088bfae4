import { z } from 'zod';

import { exactText } from '../api/fields';

const MEGABYTE = 1024 * 1024;

export const mediaKindSchema = z.enum(['image', 'video'], 'Choose image or video.');
export type MediaKind = z.output<typeof mediaKindSchema>;

const MAX_UPLOAD_BYTES: Record<MediaKind, number> = { image: 10 * MEGABYTE, video: 100 * MEGABYTE };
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

/** A video cut at the limit still ends on a whole frame of picture and of sound. */
const LAST_FRAME_SECONDS = 0.1;

export function isVideoTooLong(seconds: number): boolean {
  return seconds > MAX_VIDEO_SECONDS + LAST_FRAME_SECONDS;
}

export function videoTooLongMessage(seconds: number): string {
  const shown = Math.max(MAX_VIDEO_SECONDS + 1, Math.round(seconds));
  return `This video is ${shown} seconds long, and a reel can be at most ${MAX_VIDEO_SECONDS} seconds. Trim it or choose another.`;
}

/** Undefined for a size within the limit. */
export function sizeProblem(kind: MediaKind, bytes: number): string | undefined {
  const limit = MAX_UPLOAD_BYTES[kind];
  if (bytes <= limit) return undefined;
  return `${kind === 'image' ? 'A picture' : 'A video'} can be at most ${limit / MEGABYTE} MB.`;
}
