import type { Group, GroupMember, MembershipState } from '@social-commerce/domain/groups/schemas';
import { isGroupAdmin, isRemovable } from '@social-commerce/domain/groups/standing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGroupMembersInfiniteQuery } from '@/api/groups';
import { PagedList } from '@/components/lists/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMe } from '@/hooks/useSession';

import { MemberTools } from './MemberTools';
import { PendingTools } from './PendingTools';

const LISTS = [
  { value: 'active', label: 'Joined' },
  { value: 'requested', label: 'Requests' },
  { value: 'invited', label: 'Invited' },
] as const;

const WHEN_EMPTY = {
  active: { title: 'No members to show', message: 'People who join will show here.' },
  requested: { title: 'Nobody is waiting', message: 'People who ask to join will show here.' },
  invited: { title: 'No open invitations', message: 'People you invite show here until they answer.' },
};

function userIdOf(entry: GroupMember): string {
  return entry.userId;
}

export function GroupMembers({ group, header }: { group: Group; header: ReactNode }): ReactElement {
  const me = useMe();
  const isAdmin = isGroupAdmin(group);
  const [chosen, choose] = useState<MembershipState>(group.requestCount > 0 ? 'requested' : 'active');
  const state = isAdmin ? chosen : 'active';

  function toolsFor(entry: GroupMember): ReactElement | undefined {
    if (!isAdmin || entry.userId === me.id || !isRemovable(group, entry)) return undefined;
    return entry.state === 'active' ? (
      <MemberTools group={group} entry={entry} />
    ) : (
      <PendingTools entry={entry} />
    );
  }

  return (
    <PagedList
      query={useGroupMembersInfiniteQuery({ params: { id: group.id }, query: { state } })}
      keyOf={userIdOf}
      header={
        <>
          {header}
          {isAdmin && (
            <View className="px-4 pt-3">
              <ChipGroup label="People to show" options={LISTS} value={state} onChange={choose} />
            </View>
          )}
        </>
      }
      renderItem={(entry) => (
        <PersonRow
          key={entry.userId}
          person={entry.member}
          detail={entry.role === 'admin' ? 'Admin' : undefined}
          trailing={toolsFor(entry)}
        />
      )}
      empty={<EmptyState icon="people-outline" {...WHEN_EMPTY[state]} />}
    />
  );
}
