import type { ReactElement } from 'react';

import { useWaitingFollowersInfiniteQuery } from '@/api/people';
import { PagedList } from '@/components/lists/PagedList';
import { FollowerAnswer } from '@/components/people/FollowerAnswer';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function FollowerRequestsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Follow requests" />}>
      <PagedList
        query={useWaitingFollowersInfiniteQuery({})}
        header={
          <Text variant="small" tone="secondary" className="px-4 pb-1 pt-3">
            Followers see what you post for followers. Nobody is told when you decline.
          </Text>
        }
        renderItem={(person) => (
          <PersonRow key={person.id} person={person} trailing={<FollowerAnswer person={person} />} />
        )}
        empty={
          <EmptyState
            icon="how-to-reg"
            title="Nobody is waiting"
            message="People who ask to follow you will show here."
          />
        }
      />
    </Screen>
  );
}
