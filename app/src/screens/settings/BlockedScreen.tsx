import type { ReactElement } from 'react';

import { useBlockedPeopleInfiniteQuery } from '@/api/people';
import { PagedList } from '@/components/lists/PagedList';
import { BlockedRow } from '@/components/settings/BlockedRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function BlockedScreen(): ReactElement {
  return (
    <Screen header={<Header title="Blocked people" />}>
      <PagedList
        query={useBlockedPeopleInfiniteQuery({})}
        renderItem={(person) => <BlockedRow key={person.id} person={person} />}
        empty={
          <EmptyState
            icon="block"
            title="Nobody is blocked"
            message="If someone bothers you, block them from their profile or your chat with them."
          />
        }
      />
    </Screen>
  );
}
