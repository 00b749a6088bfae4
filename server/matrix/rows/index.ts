import { ACCOUNT_ROWS } from './accounts';
import { AUCTION_ROWS } from './auctions';
import { CHAT_ROWS } from './chat';
import { LISTING_ROWS } from './listings';
import { MODERATION_ROWS } from './moderation';
import { ORDER_ROWS } from './orders';
import { PEOPLE_ROWS } from './people';
import { POST_ROWS } from './posts';
import { PROMOTION_ROWS } from './promotions';

/** A route's first row is the one that bad input starts from, so it gives the fullest call. */
export const ROWS = [
  ...ACCOUNT_ROWS,
  ...PEOPLE_ROWS,
  ...POST_ROWS,
  ...CHAT_ROWS,
  ...LISTING_ROWS,
  ...AUCTION_ROWS,
  ...ORDER_ROWS,
  ...PROMOTION_ROWS,
  ...MODERATION_ROWS,
];
