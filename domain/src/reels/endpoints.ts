import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/page';
import { newReelSchema, reelSchema } from './schemas';

export const reelEndpoints = {
  create: {
    method: 'POST',
    path: '/reels',
    summary: 'Publish a video that you uploaded',
    body: newReelSchema,
    response: reelSchema,
    status: 201,
  },
  browse: {
    method: 'GET',
    path: '/reels',
    summary: 'Reels, newest first',
    query: pageQuerySchema,
    response: pageOf(reelSchema),
  },
  get: { method: 'GET', path: '/reels/:id', summary: 'One reel', params: idParams, response: reelSchema },
  remove: { method: 'DELETE', path: '/reels/:id', summary: 'Delete your own reel', params: idParams },
  byMember: {
    method: 'GET',
    path: '/users/:id/reels',
    summary: "A member's reels, newest first",
    params: idParams,
    query: pageQuerySchema,
    response: pageOf(reelSchema),
  },
} as const satisfies Record<string, Endpoint>;
