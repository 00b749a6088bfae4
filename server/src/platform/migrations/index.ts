import accounts from './001-accounts';
import people from './002-people';
import uploads from './003-uploads';
import listings from './004-listings';
import auctions from './005-auctions';
import orders from './006-orders';
import groups from './007-groups';
import reels from './008-reels';
import posts from './009-posts';
import chat from './010-chat';
import notifications from './011-notifications';
import messages from './012-messages';
import orderSteps from './013-order-steps';
import autoBids from './014-auto-bids';
import watchlist from './015-watchlist';
import listingNotes from './016-listing-notes';
import search from './017-search';
import peopleAndGroups from './018-people-and-groups';
import comments from './019-comments';
import mediaSweep from './020-media-sweep';
import promotions from './021-promotions';
import moderation from './022-moderation';
import deletion from './023-deletion';

/** Applied in order, once each. A released migration is never edited: add the next number. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-people': people,
  '003-uploads': uploads,
  '004-listings': listings,
  '005-auctions': auctions,
  '006-orders': orders,
  '007-groups': groups,
  '008-reels': reels,
  '009-posts': posts,
  '010-chat': chat,
  '011-notifications': notifications,
  '012-messages': messages,
  '013-order-steps': orderSteps,
  '014-auto-bids': autoBids,
  '015-watchlist': watchlist,
  '016-listing-notes': listingNotes,
  '017-search': search,
  '018-people-and-groups': peopleAndGroups,
  '019-comments': comments,
  '020-media-sweep': mediaSweep,
  '021-promotions': promotions,
  '022-moderation': moderation,
  '023-deletion': deletion,
};
