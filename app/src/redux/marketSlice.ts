import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { SavedSearch } from '@social-commerce/domain/saved-searches/endpoints';
import type { Filters, Sort } from '@social-commerce/domain/search/filters';

export type MarketChoices = Omit<Filters, 'lat' | 'lng'> & { sort?: Sort };

export interface MarketState {
  choices: MarketChoices;
  /** Where distances are measured from, to about 100 m. */
  place: Pin | null;
}

const initialState: MarketState = { choices: {}, place: null };

const marketSlice = createSlice({
  name: 'market',
  initialState,
  reducers: {
    marketChoicesMade(state, { payload }: PayloadAction<MarketChoices>): void {
      const choices = Object.assign(state.choices, payload);
      // Only auctions end, so whichever of the two was chosen last wins.
      if (payload.sort === 'ending') choices.type = 'auction';
      if (choices.sort === 'ending' && choices.type !== 'auction') choices.sort = undefined;
    },
    marketChoicesCleared(state): void {
      state.choices = {};
    },
    marketPlaceChosen(state, { payload }: PayloadAction<Pin>): void {
      state.place = payload;
    },
    savedSearchOpened(state, { payload }: PayloadAction<SavedSearch>): void {
      const { lat, lng, ...choices } = payload.filters;
      state.choices = choices;
      if (lat !== undefined && lng !== undefined) state.place = { lat, lng, label: payload.placeLabel };
    },
  },
  selectors: {
    selectMarket: (state): MarketState => state,
    selectMarketPlace: (state): Pin | null => state.place,
  },
});

export const { marketChoicesMade, marketChoicesCleared, marketPlaceChosen, savedSearchOpened } =
  marketSlice.actions;
export const { selectMarket, selectMarketPlace } = marketSlice.selectors;
export const marketReducer = marketSlice.reducer;
