import type { ReactElement } from 'react';

import { useGroupInviteesInfiniteQuery, useGroupQuery } from '@/api/groups';
import { InviteButton } from '@/components/groups/InviteButton';
import { PeopleSearch } from '@/components/people/PeopleSearch';
import { PersonRow } from '@/components/people/PersonRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/types';

export function GroupInviteScreen({ route }: ScreenProps<'GroupInvite'>): ReactElement {
  const params = { id: route.params.id };
  const search = useSearchText();
  return (
    <Screen
      header={<Header title="Invite people" subtitle={useGroupQuery({ params }).currentData?.name} />}
      footer={
        <Text variant="small" tone="secondary">
          Someone who doesn&apos;t follow you may not see your invitation.
        </Text>
      }
    >
      <PeopleSearch
        search={search}
        query={useGroupInviteesInfiniteQuery({ params, query: { q: search.q } })}
        renderPerson={(person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailing={<InviteButton groupId={params.id} person={person} />}
          />
        )}
      />
    </Screen>
  );
}
