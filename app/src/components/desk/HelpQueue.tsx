import type { ReactElement } from 'react';

import { useHelpRequestsInfiniteQuery } from '@/api/moderation';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';

import { HelpCard } from './HelpCard';

export function HelpQueue(): ReactElement {
  return (
    <PagedList
      query={useHelpRequestsInfiniteQuery({ query: {} })}
      renderItem={(request) => <HelpCard key={request.id} request={request} />}
      contentContainerStyle={{ paddingBottom: 16 }}
      empty={
        <EmptyState
          icon="support-agent"
          title="No orders need you"
          message="Stuck orders and disputed no-shows come here when a buyer or seller asks."
        />
      }
    />
  );
}
