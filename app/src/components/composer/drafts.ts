import { postEndpoints } from '@social-commerce/domain/posts/endpoints';

import { api } from '@/api/cache';
import { call } from '@/api/client';
import { wasAlreadyRemoved } from '@/api/errors';
import { discardPhotos, uploadPhotos } from '@/components/media/photos';
import { draftRemoved, type PostDraft } from '@/redux/postDraftsSlice';
import type { AppDispatch } from '@/redux/store';

export function discardDraft(dispatch: AppDispatch, draft: PostDraft): void {
  dispatch(draftRemoved(draft.clientId));
  discardPhotos(draft.photos);
}

/** Uploads the photos and publishes, unless the member has changed their mind in between. */
export async function sendDraft(
  dispatch: AppDispatch,
  draft: PostDraft,
  isWanted: () => boolean = (): boolean => true,
): Promise<void> {
  const { clientId, text, groupId, visibility } = draft;
  const mediaUrls = await uploadPhotos(draft.photos);
  if (!isWanted()) return;
  await call(postEndpoints.create, { body: { clientId, text, groupId, visibility, mediaUrls } }).catch(
    (thrown: unknown) => {
      if (!wasAlreadyRemoved(thrown)) throw thrown;
    },
  );
  discardDraft(dispatch, draft);
  dispatch(api.util.invalidateTags(['posts']));
}
