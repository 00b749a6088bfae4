import type { PromotionReview, QueuedPromotion } from '@social-commerce/domain/promotions/schemas';
import { useState, type ReactElement } from 'react';

import { usePromotionQueueInfiniteQuery } from '@/api/promotions';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';

import { QueuedAd } from './QueuedAd';
import { VerdictForm } from './VerdictForm';

export function PromotionQueue(): ReactElement {
  // A copy, so that the verdict names the revision that was looked at, whatever arrives meanwhile.
  const [verdict, setVerdict] = useState<{
    promotion: QueuedPromotion;
    decision: PromotionReview['decision'];
  }>();
  const close = (): void => setVerdict(undefined);
  return (
    <>
      <PagedList
        query={usePromotionQueueInfiniteQuery({ query: {} })}
        renderItem={(promotion) => (
          <QueuedAd promotion={promotion} onDecide={(decision) => setVerdict({ promotion, decision })} />
        )}
        skeleton={<Skeleton shape="card" />}
        empty={
          <EmptyState
            icon="campaign"
            title="No promotions to review"
            message="New and edited ones wait here, oldest first."
          />
        }
      />
      {verdict && (
        <Sheet
          open
          onClose={close}
          title={verdict.decision === 'approve' ? 'Approve this ad?' : 'Reject this ad?'}
        >
          <VerdictForm {...verdict} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
