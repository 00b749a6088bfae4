import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_IMAGE_PIXELS, thumbnailUrl } from '@social-commerce/domain/media/schemas';
import sharp, { type Sharp } from 'sharp';

import { invalid, tooLarge } from '../platform/http/failure';
import type { CleanFile } from './receive';

const LONGEST_SIDE = 2048;
const THUMBNAIL_SIDE = 480;
const HEADER_BYTES = 40;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

// Each file is read once, so a cache would only hold memory and open files.
sharp.cache(false);

function unreadable(): never {
  throw invalid(
    'file',
    "This file isn't a picture that we can read. Use a JPEG, PNG, WebP or GIF.",
    'bad_image',
  );
}

/** Read from the first bytes, so that the cause is named even when the decoder can't open the file. */
async function isHeic(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(HEADER_BYTES)).finally(() => handle.close());
  return /^.{4}ftyp(.{4})*(hei[cxms]|hev[cx])/s.test(buffer.toString('latin1'));
}

function fitted(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

/** Judges by content, then encodes afresh: upright, and without the place or any other metadata. */
export async function cleanImage(file: string, name: string): Promise<CleanFile> {
  if (await isHeic(file))
    throw invalid('file', 'This is a HEIC picture. Convert it to JPEG first.', 'bad_image');
  const source = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable);
  if (!PHOTO_FORMATS.includes(source.format)) unreadable();
  if (source.width * source.height > MAX_IMAGE_PIXELS)
    throw tooLarge('A picture can have at most 50 megapixels.');

  const { data, info } = await fitted(sharp(file, { failOn: 'error' }).rotate(), LONGEST_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const key = `${name}.jpg`;
  const folder = path.dirname(file);
  await writeFile(path.join(folder, key), data);
  await fitted(sharp(data), THUMBNAIL_SIDE)
    .jpeg({ quality: 78 })
    .toFile(path.join(folder, thumbnailUrl(key)));
  return { key, width: info.width, height: info.height, durationSec: null };
}
