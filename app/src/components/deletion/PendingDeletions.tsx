import { PURGE_AFTER_DAYS } from '@social-commerce/domain/deletion/terms';
import type { ReactElement } from 'react';

import { usePendingDeletionsInfiniteQuery } from '@/api/privacy';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';

import { PendingDeletionRow } from './PendingDeletionRow';

export function PendingDeletions(): ReactElement {
  return (
    <PagedList
      query={usePendingDeletionsInfiniteQuery({ query: {} })}
      renderItem={(deletion) => <PendingDeletionRow key={deletion.id} deletion={deletion} />}
      empty={
        <EmptyState
          icon="person-remove"
          title="No pending deletions"
          message={`A deleted account waits here for ${PURGE_AFTER_DAYS} days, and is then purged by itself.`}
        />
      }
    />
  );
}
