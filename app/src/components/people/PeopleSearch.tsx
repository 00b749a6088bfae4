import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/lists/PagedList';
import type { PagedQueryState } from '@/components/lists/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';
import type { SearchText } from '@/hooks/useSearchText';

import { ListHeading } from './ListHeading';

interface Props<Found> {
  search: SearchText;
  /** The matches of `search.q`, or without one the people whom the member follows. */
  query: PagedQueryState<Found>;
  renderPerson: (person: Found) => ReactElement;
  /** Goes above the people whom the member follows, until a search takes their place. */
  opening?: ReactNode;
}

export function PeopleSearch<Found>({
  search: { text, setText, q },
  query,
  renderPerson,
  opening,
}: Props<Found>): ReactElement {
  const followsAnyone = Boolean(query.currentData?.pages[0]?.items.length);
  return (
    <>
      <SearchPill
        label="Search by name or handle"
        value={text}
        onChangeText={setText}
        className="mx-4 mb-1 mt-3"
      />
      <PagedList
        query={query}
        renderItem={renderPerson}
        header={
          !q && (
            <>
              {opening}
              {followsAnyone && <ListHeading title="People you follow" />}
            </>
          )
        }
        empty={
          q ? (
            <EmptyState
              icon="search-off"
              title="Nobody found"
              message="Check the spelling, or ask them for their handle."
            />
          ) : (
            <EmptyState
              icon="person-search"
              title="Find someone you know"
              message="Type their name or handle above."
            />
          )
        }
      />
    </>
  );
}
