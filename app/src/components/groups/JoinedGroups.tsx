import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOwnGroupsInfiniteQuery } from '@/api/groups';
import { PagedList } from '@/components/lists/PagedList';
import { ListHeading } from '@/components/people/ListHeading';
import { EmptyState } from '@/components/ui/EmptyState';

import { GroupRow } from './GroupRow';
import { InvitationAnswer } from './InvitationAnswer';
import { useInvitations } from './useInvitations';

export function JoinedGroups({ onDiscover }: { onDiscover: () => void }): ReactElement {
  const invitations = useInvitations();
  return (
    <PagedList
      query={useOwnGroupsInfiniteQuery({ query: {} })}
      floatingButton
      header={
        invitations.length > 0 && (
          <>
            <ListHeading title="Invitations" />
            {invitations.map((group) => (
              <View key={group.id} className="mx-4 mt-2 rounded-xl border border-divider bg-card">
                <GroupRow group={group} />
                <InvitationAnswer group={group} className="px-4 pb-4" />
              </View>
            ))}
            <ListHeading title="Your groups" />
          </>
        )
      }
      renderItem={(group) => <GroupRow group={group} />}
      empty={
        <EmptyState
          icon="groups"
          title="No groups yet"
          message="Join people who share an interest of yours, or start a group."
          action={{ label: 'Discover groups', onPress: onDiscover }}
        />
      }
    />
  );
}
