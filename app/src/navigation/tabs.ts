// One line for each tab's `TabRoute`, exported under the tab's name.
export { marketTab as Market } from '@/screens/market/routes';
export { inboxTab as Inbox } from '@/screens/inbox/routes';
export { homeTab as Home } from '@/screens/posts/routes';
export { reelsTab as Reels } from '@/screens/reels/routes';
export { groupsTab as Groups } from '@/screens/groups/routes';
