import type { ReactElement } from 'react';

import { usePeopleSearchInfiniteQuery } from '@/api/people';
import { FollowButton } from '@/components/people/FollowButton';
import { FollowSuggestions } from '@/components/people/FollowSuggestions';
import { PeopleSearch } from '@/components/people/PeopleSearch';
import { PersonRow } from '@/components/people/PersonRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSearchText } from '@/hooks/useSearchText';

export function PeopleScreen(): ReactElement {
  const search = useSearchText();
  return (
    <Screen header={<Header title="Find people" />}>
      <PeopleSearch
        search={search}
        query={usePeopleSearchInfiniteQuery({ query: { q: search.q } })}
        opening={<FollowSuggestions />}
        renderPerson={(person) => (
          <PersonRow key={person.id} person={person} trailing={<FollowButton person={person} />} />
        )}
      />
    </Screen>
  );
}
