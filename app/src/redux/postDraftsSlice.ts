import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Visibility } from '@social-commerce/domain/posts/schemas';

import type { Photo } from '@/components/media/photos';

export interface PostDraft {
  /** Sent with every try, so the post is made once even if an answer is lost. */
  clientId: string;
  text: string;
  photos: Photo[];
  groupId: string | null;
  visibility: Visibility;
  /** Why the server refused it. Such a draft waits for the member to edit or discard it. */
  problem?: string;
}

const slice = createSlice({
  name: 'postDrafts',
  initialState: { waiting: [] as PostDraft[] },
  reducers: {
    draftQueued(state, { payload }: PayloadAction<PostDraft>): void {
      state.waiting = [...state.waiting.filter(({ clientId }) => clientId !== payload.clientId), payload];
    },
    draftRefused(state, { payload }: PayloadAction<{ clientId: string; problem: string }>): void {
      const draft = state.waiting.find(({ clientId }) => clientId === payload.clientId);
      if (draft) draft.problem = payload.problem;
    },
    draftRemoved(state, { payload }: PayloadAction<string>): void {
      state.waiting = state.waiting.filter(({ clientId }) => clientId !== payload);
    },
  },
  selectors: { selectDrafts: (state): PostDraft[] => state.waiting },
});

export const postDraftsReducer = slice.reducer;
export const { draftQueued, draftRefused, draftRemoved } = slice.actions;
export const { selectDrafts } = slice.selectors;
