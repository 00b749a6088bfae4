import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListingValues } from '@/components/stores/listingValues';

/** Which form a draft belongs to. With neither id, it is the one for a new listing. */
export interface DraftOrigin {
  editId?: string;
  copyId?: string;
}

export interface ListingDraft {
  origin: DraftOrigin;
  title: string;
  /** Only what the seller changed, so that the rest follows the listing as it is now. */
  typed: Partial<ListingValues>;
  /** Kept with the draft, so that publishing again after a lost answer makes no second listing. */
  clientId: string;
}

export function draftKey({ editId, copyId }: DraftOrigin): string {
  if (editId) return `edit:${editId}`;
  return copyId ? `copy:${copyId}` : 'new';
}

const slice = createSlice({
  name: 'listingDrafts',
  initialState: {} as Record<string, ListingDraft>,
  reducers: {
    listingDraftSaved(drafts, { payload }: PayloadAction<ListingDraft>): void {
      drafts[draftKey(payload.origin)] = payload;
    },
    listingDraftDropped(drafts, { payload }: PayloadAction<DraftOrigin>): void {
      delete drafts[draftKey(payload)];
    },
  },
});

export const listingDraftsReducer = slice.reducer;
export const { listingDraftSaved, listingDraftDropped } = slice.actions;
