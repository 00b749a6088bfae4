import type { Post, Subject } from '@social-commerce/domain/posts/schemas';
import { reactionEndpoints } from '@social-commerce/domain/reactions/endpoints';
import type { Reel } from '@social-commerce/domain/reels/schemas';

import type { RootState } from '@/redux/rootReducer';
import type { AppDispatch } from '@/redux/store';

import { call } from './client';
import { postsApi } from './posts';
import { reelsApi } from './reels';

type Mark = (item: Post | Reel) => void;

const ENDPOINTS = {
  post: { like: reactionEndpoints.likePost, unlike: reactionEndpoints.unlikePost },
  reel: { like: reactionEndpoints.likeReel, unlike: reactionEndpoints.unlikeReel },
};

function itemsIn<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

function markPosts(dispatch: AppDispatch, state: RootState, id: string, mark: Mark): void {
  const { selectCachedArgsForQuery: cached, updateQueryData: update } = postsApi.util;
  dispatch(update('post', { params: { id } }, mark));
  for (const list of cached(state, 'homeFeed'))
    dispatch(
      update('homeFeed', list, (data) =>
        itemsIn(data).forEach((item) => item.kind === 'post' && mark(item.post)),
      ),
    );
  for (const name of ['memberPosts', 'groupPosts'] as const)
    for (const list of cached(state, name))
      dispatch(update(name, list, (data) => itemsIn(data).forEach(mark)));
}

function markReels(dispatch: AppDispatch, state: RootState, id: string, mark: Mark): void {
  const { selectCachedArgsForQuery: cached, updateQueryData: update } = reelsApi.util;
  dispatch(update('reel', { params: { id } }, mark));
  for (const name of ['reels', 'memberReels'] as const)
    for (const list of cached(state, name))
      dispatch(update(name, list, (data) => itemsIn(data).forEach(mark)));
}

/** Shows the change at once in every cached copy, and takes it back on failure. No list is fetched again. */
export function setLike({ type, id }: Subject, liked: boolean) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    const show = (shown: boolean): void =>
      (type === 'post' ? markPosts : markReels)(dispatch, getState(), id, (item) => {
        if (item.id !== id || item.viewer.liked === shown) return;
        item.viewer.liked = shown;
        if ('likeCount' in item) item.likeCount += shown ? 1 : -1;
        else item.reactionCount += shown ? 1 : -1;
      });
    show(liked);
    try {
      await call(ENDPOINTS[type][liked ? 'like' : 'unlike'], { params: { id } });
      // An answer that was already on its way may have overwritten the change.
      show(liked);
    } catch (thrown) {
      show(!liked);
      throw thrown;
    }
  };
}
