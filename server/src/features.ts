import { accountsFeature } from './accounts/routes';
import { listingsFeature } from './listings/routes';
import { auctionsFeature } from './auctions/routes';
import { mediaFeature } from './media/routes';
import { ordersFeature } from './orders/routes';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { healthFeature } from './platform/health';
import { storesFeature } from './stores/routes';

/** Jobs first run in this order. */
export const features: ((context: Context) => Feature)[] = [
  healthFeature,
  accountsFeature,
  mediaFeature,
  storesFeature,
  listingsFeature,
  ordersFeature,
  auctionsFeature,
];
