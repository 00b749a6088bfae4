import type { ReactElement } from 'react';

import { useDeskAccountsInfiniteQuery } from '@/api/moderation';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';
import { useSearchText } from '@/hooks/useSearchText';

import { AccountRow } from './AccountRow';

export function AccountSearch(): ReactElement {
  const { text, setText, q } = useSearchText();
  return (
    <>
      <SearchPill
        label="Search by name or handle"
        value={text}
        onChangeText={setText}
        className="mx-4 mb-1 mt-3"
      />
      <PagedList
        query={useDeskAccountsInfiniteQuery({ query: { q } })}
        renderItem={(member) => <AccountRow member={member} />}
        empty={
          q ? (
            <EmptyState
              icon="search-off"
              title="Nobody found"
              message="Check the spelling of the name or handle."
            />
          ) : (
            <EmptyState
              icon="person-search"
              title="Nobody is suspended"
              message="Search for a member to suspend them or correct their birth date."
            />
          )
        }
      />
    </>
  );
}
