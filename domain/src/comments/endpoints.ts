import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { commentSchema, newCommentSchema } from './schemas';

const list = {
  method: 'GET',
  summary: 'Comments, newest first, each followed by its replies, oldest first',
  params: idParams,
  query: pageQuerySchema,
  response: pageOf(commentSchema),
} as const;

const add = {
  method: 'POST',
  summary: 'Add a comment, or with parentId a reply',
  params: idParams,
  body: newCommentSchema,
  response: commentSchema,
  status: 201,
} as const;

export const commentEndpoints = {
  listForPost: { ...list, path: '/posts/:id/comments' },
  addToPost: { ...add, path: '/posts/:id/comments' },
  listForReel: { ...list, path: '/reels/:id/comments' },
  addToReel: { ...add, path: '/reels/:id/comments' },
  remove: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your own comment, with its replies',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
