import type { ReactElement } from 'react';

import { useSavedSearchesInfiniteQuery } from '@/api/search';
import { PagedList } from '@/components/lists/PagedList';
import { SavedSearchRow } from '@/components/search/SavedSearchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useBrowseMarket } from '@/hooks/useBrowseMarket';

export function SavedSearchesScreen(): ReactElement {
  const browse = useBrowseMarket();
  return (
    <Screen header={<Header title="Saved searches" subtitle="You're told when a new listing matches" />}>
      <PagedList
        query={useSavedSearchesInfiniteQuery({ query: {} })}
        renderItem={(search) => <SavedSearchRow key={search.id} search={search} />}
        empty={
          <EmptyState
            icon="bookmark-border"
            title="No saved searches"
            message="Search the market, then tap Save search."
            action={{ ...browse, label: 'Search the market' }}
          />
        }
      />
    </Screen>
  );
}
