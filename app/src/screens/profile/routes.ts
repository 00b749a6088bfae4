import type { FeatureRoutes } from '@/navigation/types';

import { EditProfileScreen } from './EditProfileScreen';
import { FollowerRequestsScreen } from './FollowerRequestsScreen';
import { FollowListScreen } from './FollowListScreen';
import { PeopleScreen } from './PeopleScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes: FeatureRoutes = {
  Profile: { component: ProfileScreen, path: 'profile/:id?' },
  EditProfile: { component: EditProfileScreen, path: 'settings/profile', modal: true },
  FollowList: { component: FollowListScreen, path: 'profile/:id/:list' },
  FollowerRequests: { component: FollowerRequestsScreen, path: 'follow-requests' },
  People: { component: PeopleScreen, path: 'people' },
};
