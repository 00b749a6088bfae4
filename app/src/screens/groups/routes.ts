import { useInvitationCount } from '@/components/groups/useInvitations';
import type { FeatureRoutes, TabRoute } from '@/navigation/types';

import { GroupFormScreen } from './GroupFormScreen';
import { GroupInviteScreen } from './GroupInviteScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';

export const groupRoutes: FeatureRoutes = {
  Group: { component: GroupScreen, path: 'groups/:id' },
  GroupForm: { component: GroupFormScreen, path: 'new-group', modal: true },
  GroupInvite: { component: GroupInviteScreen, path: 'groups/:id/invite' },
};

export const groupsTab: TabRoute = { component: GroupsScreen, useUnreadCount: useInvitationCount };
