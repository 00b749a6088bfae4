import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Me } from '@social-commerce/domain/accounts/schemas';

import { meApi } from '@/api/me';

interface SessionState {
  me: Me | null;
}

const initialState: SessionState = { me: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Me>) => ({ me: action.payload }),
    signedOut: () => initialState,
  },
  extraReducers(builder): void {
    const { me, editMe } = meApi.endpoints;
    builder.addMatcher(isAnyOf(me.matchFulfilled, editMe.matchFulfilled), (state, action) => {
      if (state.me?.id === action.payload.id) state.me = action.payload;
    });
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
