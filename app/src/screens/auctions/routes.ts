import type { FeatureRoutes } from '@/navigation/types';

import { BidHistoryScreen } from './BidHistoryScreen';
import { MyBidsScreen } from './MyBidsScreen';
import { SecondChanceScreen } from './SecondChanceScreen';
import { YardSaleFormScreen } from './YardSaleFormScreen';
import { YardSaleScreen } from './YardSaleScreen';

export const auctionRoutes: FeatureRoutes = {
  MyBids: { component: MyBidsScreen, path: 'bids' },
  BidHistory: { component: BidHistoryScreen, path: 'listings/:id/bids' },
  SecondChance: { component: SecondChanceScreen, path: 'second-chances/:id' },
  YardSale: { component: YardSaleScreen, path: 'yard-sales/:id' },
  YardSaleForm: { component: YardSaleFormScreen, path: 'new-yard-sale', modal: true },
};
