import { memberSummarySchema } from '../accounts/schemas';
import type { Endpoint } from '../api/endpoint';
import { idParams, searchTextSchema } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { personSchema, profileSchema } from './schemas';

const people = pageOf(personSchema);

export const peopleEndpoints = {
  search: {
    method: 'GET',
    path: '/users',
    summary: 'Find members by name or handle. Without `q`, the people you follow',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: people,
  },
  suggestions: {
    method: 'GET',
    path: '/me/suggestions',
    summary: 'A few people to follow',
    response: people,
  },
  profile: {
    method: 'GET',
    path: '/users/:id',
    summary: "A member's profile",
    params: idParams,
    response: profileSchema,
  },
  followers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: "A member's followers",
    params: idParams,
    query: pageQuerySchema,
    response: people,
  },
  following: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'The people a member follows',
    params: idParams,
    query: pageQuerySchema,
    response: people,
  },
  follow: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow a member, or ask to if they approve followers',
    params: idParams,
  },
  unfollow: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following, or take back a request',
    params: idParams,
  },
  requests: {
    method: 'GET',
    path: '/me/follow-requests',
    summary: 'The people waiting to follow you',
    query: pageQuerySchema,
    response: people,
  },
  approveFollower: {
    method: 'PUT',
    path: '/me/followers/:id',
    summary: 'Approve a request to follow you',
    params: idParams,
  },
  removeFollower: {
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Remove a follower, or decline a request',
    params: idParams,
  },
  block: { method: 'PUT', path: '/users/:id/block', summary: 'Block a member', params: idParams },
  unblock: { method: 'DELETE', path: '/users/:id/block', summary: 'Lift your block', params: idParams },
  blocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people you have blocked',
    query: pageQuerySchema,
    response: pageOf(memberSummarySchema),
  },
} as const satisfies Record<string, Endpoint>;
