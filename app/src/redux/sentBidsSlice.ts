import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SentBid {
  listingId: string;
  clientId: string;
  title: string;
  currency: string;
  amount: string;
  auto: boolean;
  /** `unknown`: the answer was lost. The server is then asked, and says `placed` or `missed`. */
  fate: 'sending' | 'unknown' | 'placed' | 'missed';
  /** Why the server refused it, when the answer came after the sheet had closed. */
  refusal?: string;
}

/** Each auction's bid that has had no answer, by listing id. Saved before it is sent, as the app may be closed mid-bid. */
const sentBidsSlice = createSlice({
  name: 'sentBids',
  initialState: {} as Record<string, SentBid>,
  reducers: {
    bidTracked(state, { payload }: PayloadAction<SentBid>): void {
      state[payload.listingId] = payload;
    },
    bidForgotten(state, { payload: listingId }: PayloadAction<string>): void {
      delete state[listingId];
    },
    /** At start-up, when no answer to an earlier request can still arrive. */
    sendingInterrupted(state): void {
      for (const bid of Object.values(state)) if (bid.fate === 'sending') bid.fate = 'unknown';
    },
  },
});

export const { bidTracked, bidForgotten, sendingInterrupted } = sentBidsSlice.actions;
export const sentBidsReducer = sentBidsSlice.reducer;
