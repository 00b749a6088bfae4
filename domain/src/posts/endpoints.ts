import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { feedItemSchema, newPostSchema, postSchema } from './schemas';

export const postEndpoints = {
  create: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post. In a private group only members see it, whatever its visibility',
    body: newPostSchema,
    response: postSchema,
    status: 201,
  },
  get: { method: 'GET', path: '/posts/:id', summary: 'One post', params: idParams, response: postSchema },
  remove: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your own post, or one in a group that you are an admin of',
    params: idParams,
  },
  feed: {
    method: 'GET',
    path: '/feed',
    summary: 'Posts by you, by people you follow and in your groups, newest first',
    query: pageQuerySchema,
    response: pageOf(feedItemSchema),
  },
  byMember: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: "A member's posts, newest first",
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(postSchema),
  },
  inGroup: {
    method: 'GET',
    path: '/groups/:id/posts',
    summary: "A group's posts, newest first",
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(postSchema),
  },
} as const satisfies Record<string, Endpoint>;
