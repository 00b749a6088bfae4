// One line for each tab's `TabRoute`, exported under the tab's name.
export { marketTab as Market } from '@/screens/market/routes';
