import { accountsFeature } from './accounts/routes';
import { listingsFeature } from './listings/routes';
import { auctionsFeature } from './auctions/routes';
import { chatFeature } from './chat/routes';
import { notificationsFeature } from './notifications/routes';
import { deletionFeature } from './deletion/routes';
import { privacyFeature } from './privacy/routes';
import { groupsFeature } from './groups/routes';
import { peopleFeature } from './people/routes';
import { mediaFeature } from './media/routes';
import { ordersFeature } from './orders/routes';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { healthFeature } from './platform/health';
import { commentsFeature } from './comments/routes';
import { postsFeature } from './posts/routes';
import { promotionsFeature } from './promotions/routes';
import { reactionsFeature } from './reactions/routes';
import { reelsFeature } from './reels/routes';
import { moderationFeature } from './moderation/routes';
import { reportsFeature } from './reports/routes';
import { reviewsFeature } from './reviews/routes';
import { savedSearchesFeature } from './saved-searches/routes';
import { searchFeature } from './search/routes';
import { storesFeature } from './stores/routes';
import { watchlistFeature } from './watchlist/routes';
import { yardSalesFeature } from './yard-sales/routes';

/** Jobs first run in this order. */
export const features: ((context: Context) => Feature)[] = [
  healthFeature,
  accountsFeature,
  peopleFeature,
  groupsFeature,
  deletionFeature,
  privacyFeature,
  mediaFeature,
  chatFeature,
  notificationsFeature,
  postsFeature,
  reelsFeature,
  commentsFeature,
  reactionsFeature,
  reportsFeature,
  moderationFeature,
  storesFeature,
  listingsFeature,
  searchFeature,
  savedSearchesFeature,
  ordersFeature,
  reviewsFeature,
  auctionsFeature,
  promotionsFeature,
  watchlistFeature,
  yardSalesFeature,
];
