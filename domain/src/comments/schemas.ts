import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { clientIdSchema, idSchema, requiredText, timestampSchema } from '../api/fields';

export const MAX_COMMENT_CHARACTERS = 500;

export const COMMENTS_LIMITED_MESSAGE =
  'The author approves their followers, and takes comments only from them and in their groups.';

export const newCommentSchema = z.object({
  text: requiredText(MAX_COMMENT_CHARACTERS, 'Write a comment.'),
  /** Replies have one level, so a reply to a reply joins the same thread. */
  parentId: idSchema.nullish(),
  clientId: clientIdSchema,
});
export type NewComment = z.output<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema.nullable(),
  reelId: idSchema.nullable(),
  authorId: idSchema,
  author: memberSummarySchema,
  parentId: idSchema.nullable(),
  text: z.string(),
  /** Under review. Only the author is ever sent one that is. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Comment = z.output<typeof commentSchema>;
