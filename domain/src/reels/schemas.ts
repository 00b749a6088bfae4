import { z } from 'zod';

import { clientIdSchema, plainText } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';
import { publishedSchema } from '../posts/schemas';

export const MAX_CAPTION_CHARACTERS = 300;

export const newReelSchema = z.object({
  videoUrl: mediaUrlSchema,
  thumbUrl: mediaUrlSchema.nullish(),
  caption: plainText(MAX_CAPTION_CHARACTERS).default(''),
  clientId: clientIdSchema,
});
export type NewReel = z.output<typeof newReelSchema>;

export const reelSchema = publishedSchema.extend({
  videoUrl: z.string(),
  thumbUrl: z.string().nullable(),
  /** Width over height, as it plays. */
  aspectRatio: z.number(),
  durationSec: z.int(),
  caption: z.string(),
  likeCount: z.int(),
});
export type Reel = z.output<typeof reelSchema>;
