import type { LogEntry } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';

import { useActionLogInfiniteQuery } from '@/api/moderation';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDayAndClock } from '@/lib/dates';

import { actionTitle } from './deskWords';

function whomItConcerns({ subject, targetType, targetId }: LogEntry): string {
  if (targetType === 'order') return `Order ${targetId}`;
  return subject ? `${subject.displayName} · @${subject.handle}` : 'Deleted member';
}

export function ActionLog(): ReactElement {
  return (
    <PagedList
      query={useActionLogInfiniteQuery({ query: {} })}
      renderItem={(entry) => (
        <Row title={actionTitle(entry)} subtitle={whomItConcerns(entry)} className="border-b border-divider">
          {entry.reason && <Text>{entry.reason}</Text>}
          <Text variant="caption" tone="secondary">
            {`By ${entry.moderator ? `@${entry.moderator.handle}` : 'a deleted member'} · ${formatDayAndClock(entry.createdAt)}`}
          </Text>
        </Row>
      )}
      empty={
        <EmptyState
          icon="history"
          title="Nothing logged yet"
          message="Each decision shows here, with who made it and why."
        />
      }
    />
  );
}
