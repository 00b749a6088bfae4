import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';

export const reactionEndpoints = {
  likePost: { method: 'PUT', path: '/posts/:id/like', summary: 'Like a post', params: idParams },
  unlikePost: { method: 'DELETE', path: '/posts/:id/like', summary: 'Take back a like', params: idParams },
  likeReel: { method: 'PUT', path: '/reels/:id/like', summary: 'Like a reel', params: idParams },
  unlikeReel: { method: 'DELETE', path: '/reels/:id/like', summary: 'Take back a like', params: idParams },
} as const satisfies Record<string, Endpoint>;
