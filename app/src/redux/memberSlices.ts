import { marketReducer } from './marketSlice';
import { sessionReducer } from './sessionSlice';

/** State that belongs to the signed-in member: kept across restarts, hidden from others, cleared at sign-out. */
export const memberSlices = {
  market: marketReducer,
  session: sessionReducer,
};
