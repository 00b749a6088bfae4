import { marketReducer } from './marketSlice';
import { chatReducer } from './chatSlice';
import { hiddenAdsReducer } from './hiddenAdsSlice';
import { sentBidsReducer } from './sentBidsSlice';
import { postDraftsReducer } from './postDraftsSlice';
import { listingDraftsReducer } from './listingDraftsSlice';
import { sessionReducer } from './sessionSlice';
import { yardSaleDraftReducer } from './yardSaleDraftSlice';

/** State that belongs to the signed-in member: kept across restarts, hidden from others, cleared at sign-out. */
export const memberSlices = {
  market: marketReducer,
  chat: chatReducer,
  hiddenAds: hiddenAdsReducer,
  sentBids: sentBidsReducer,
  postDrafts: postDraftsReducer,
  listingDrafts: listingDraftsReducer,
  session: sessionReducer,
  yardSaleDraft: yardSaleDraftReducer,
};
