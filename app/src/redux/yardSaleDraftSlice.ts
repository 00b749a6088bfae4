import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Delivery } from '@social-commerce/domain/listings/kinds';
import type { Pin } from '@social-commerce/domain/listings/pin';
import type { NewYardSale } from '@social-commerce/domain/yard-sales/new-yard-sale';

import type { Photo } from '@/components/media/photos';

export interface DraftLot {
  key: string;
  photo: Photo | null;
  title: string;
  /** As it was typed. */
  startBid: string;
}

export interface YardSaleDraft {
  /** Kept with the draft, so that publishing again after a restart lists nothing twice. */
  clientId: string;
  lots: DraftLot[];
  auctionDays: NewYardSale['auctionDays'];
  deliveryOptions: Delivery[];
  location: Pin | null;
}

const yardSaleDraftSlice = createSlice({
  name: 'yardSaleDraft',
  initialState: null as YardSaleDraft | null,
  reducers: {
    yardSaleDraftKept: (_state, action: PayloadAction<YardSaleDraft | null>) => action.payload,
  },
});

export const { yardSaleDraftKept } = yardSaleDraftSlice.actions;
export const yardSaleDraftReducer = yardSaleDraftSlice.reducer;
