import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Scheme } from '@/theme/palettes';

export type Appearance = Scheme | 'system';

const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: { choice: 'system' as Appearance },
  reducers: {
    appearanceChosen(state, action: PayloadAction<Appearance>): void {
      state.choice = action.payload;
    },
  },
  selectors: { selectAppearance: (state): Appearance => state.choice },
});

export const { appearanceChosen } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
export const appearanceReducer = appearanceSlice.reducer;
