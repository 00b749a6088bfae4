import type { ReactElement } from 'react';

import { useFlaggedListingsInfiniteQuery } from '@/api/moderation';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';

import { FlagCard } from './FlagCard';

export function FlagQueue(): ReactElement {
  return (
    <PagedList
      query={useFlaggedListingsInfiniteQuery({ query: {} })}
      renderItem={(listing) => <FlagCard key={listing.id} listing={listing} />}
      contentContainerStyle={{ paddingBottom: 16 }}
      empty={
        <EmptyState
          icon="rule"
          title="No flagged listings"
          message="A listing that names adult or banned goods waits here, hidden from teens."
        />
      }
    />
  );
}
