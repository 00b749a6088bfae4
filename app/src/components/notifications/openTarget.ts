import { StackActions } from '@react-navigation/native';
import type { NotificationTarget } from '@social-commerce/domain/notifications/kinds';

import { navigationRef } from '@/navigation/navigationRef';
import type { ScreenName } from '@/navigation/types';

const SCREENS: Record<NotificationTarget['type'], ScreenName> = {
  listing: 'Listing',
  order: 'Order',
  secondChance: 'SecondChance',
  store: 'Store',
  thread: 'Chat',
  user: 'Profile',
  followRequests: 'FollowerRequests',
  post: 'Post',
  reel: 'Reel',
  group: 'Group',
  promotion: 'Promotion',
  protections: 'Protections',
};

const WITHOUT_ID: ScreenName[] = ['FollowerRequests', 'Protections'];

export function isTargetOpen({ type, id }: NotificationTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  const shownId = (route?.params as { id?: string } | undefined)?.id;
  return route?.name === SCREENS[type] && (shownId === id || WITHOUT_ID.includes(SCREENS[type]));
}

/** Pushes its screen, so Back returns to whatever the member was doing. */
export function openTarget(target: NotificationTarget): void {
  if (isTargetOpen(target)) return;
  const screen = SCREENS[target.type];
  navigationRef.dispatch(
    StackActions.push(screen, WITHOUT_ID.includes(screen) ? undefined : { id: target.id }),
  );
}
