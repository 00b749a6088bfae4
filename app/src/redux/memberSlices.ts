import { marketReducer } from './marketSlice';
import { chatReducer } from './chatSlice';
import { sessionReducer } from './sessionSlice';

/** State that belongs to the signed-in member: kept across restarts, hidden from others, cleared at sign-out. */
export const memberSlices = {
  market: marketReducer,
  chat: chatReducer,
  session: sessionReducer,
};
