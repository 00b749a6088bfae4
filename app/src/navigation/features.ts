// One line for each feature's `FeatureRoutes`: its screens behind sign-in.
export { marketRoutes } from '@/screens/market/routes';
export { orderRoutes } from '@/screens/orders/routes';
export { profileRoutes } from '@/screens/profile/routes';
export { storeRoutes } from '@/screens/stores/routes';
export { privacyRoutes } from '@/screens/privacy/routes';
export { searchRoutes } from '@/screens/search/routes';
export { promotionRoutes } from '@/screens/promotions/routes';
export { inboxRoutes } from '@/screens/inbox/routes';
export { auctionRoutes } from '@/screens/auctions/routes';
export { postRoutes } from '@/screens/posts/routes';
export { reelRoutes } from '@/screens/reels/routes';
export { groupRoutes } from '@/screens/groups/routes';
export { settingsRoutes } from '@/screens/settings/routes';
export { deskRoutes } from '@/screens/desk/routes';
