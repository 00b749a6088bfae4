import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server stops serving a hidden ad. This covers the copies in lists that were cached before. */
const initialState: string[] = [];

const REMEMBERED = 100;

const hiddenAdsSlice = createSlice({
  name: 'hiddenAds',
  initialState,
  reducers: {
    adHidden: (ids, { payload }: PayloadAction<string>): string[] => [...ids, payload].slice(-REMEMBERED),
    adRestored: (ids, { payload }: PayloadAction<string>): string[] => ids.filter((id) => id !== payload),
  },
});

export const { adHidden, adRestored } = hiddenAdsSlice.actions;
export const hiddenAdsReducer = hiddenAdsSlice.reducer;
