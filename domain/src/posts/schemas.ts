import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import type { Abilities } from '../age/policy';
import { clientIdSchema, idSchema, plainText, timestampSchema } from '../api/fields';
import { mediaUrlSchema } from '../media/schemas';
import { sponsoredItemSchema } from '../promotions/schemas';

export const MAX_POST_CHARACTERS = 2000;
export const MAX_POST_IMAGES = 4;

const visibilitySchema = z.enum(['public', 'followers'], 'Choose public or followers.');
export type Visibility = z.output<typeof visibilitySchema>;

export function defaultVisibility(abilities: Abilities): Visibility {
  return abilities.reachStrangers ? 'public' : 'followers';
}

export const newPostSchema = z
  .object({
    text: plainText(MAX_POST_CHARACTERS).default(''),
    mediaUrls: z
      .array(mediaUrlSchema)
      .max(MAX_POST_IMAGES, `A post can have at most ${MAX_POST_IMAGES} photos.`)
      .default([]),
    groupId: idSchema.nullish(),
    visibility: visibilitySchema.optional(),
    clientId: clientIdSchema,
  })
  .refine(({ text, mediaUrls }) => text !== '' || mediaUrls.length > 0, {
    path: ['text'],
    error: 'Write something or add a photo.',
  });
export type NewPost = z.output<typeof newPostSchema>;

/** What posts and reels have in common. */
export const publishedSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: memberSummarySchema,
  /** Counts only the comments that the viewer can read. */
  commentCount: z.int(),
  /** Under review. Only the author is ever sent one that is. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
  viewer: z.object({ liked: z.boolean(), canComment: z.boolean(), canDelete: z.boolean() }),
});
export type Published = z.output<typeof publishedSchema>;

export const postSchema = publishedSchema.extend({
  groupId: idSchema.nullable(),
  group: z.object({ id: idSchema, name: z.string(), privacy: z.enum(['public', 'private']) }).nullable(),
  text: z.string(),
  mediaUrls: z.array(z.string()),
  visibility: visibilitySchema,
  reactionCount: z.int(),
});
export type Post = z.output<typeof postSchema>;

export const feedItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('post'), post: postSchema }),
  sponsoredItemSchema,
]);
export type FeedItem = z.output<typeof feedItemSchema>;

/** A post or a reel, as the thing that is liked, commented on or shared. */
export interface Subject {
  type: 'post' | 'reel';
  id: string;
}
