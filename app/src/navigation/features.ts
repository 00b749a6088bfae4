// One line for each feature's `FeatureRoutes`: its screens behind sign-in.
export { marketRoutes } from '@/screens/market/routes';
