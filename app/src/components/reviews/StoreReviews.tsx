import type { ReactElement, ReactNode } from 'react';

import { useSellerReviewsInfiniteQuery } from '@/api/reviews';
import { PagedList } from '@/components/lists/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';

import { ReviewRow } from './ReviewRow';

export function StoreReviews({ sellerId, header }: { sellerId: string; header?: ReactNode }): ReactElement {
  return (
    <PagedList
      query={useSellerReviewsInfiniteQuery({ params: { id: sellerId }, query: {} })}
      header={header}
      renderItem={(review) => <ReviewRow review={review} />}
      empty={
        <EmptyState
          icon="star-border"
          title="No reviews yet"
          message="Buyers can review this store after a completed order."
        />
      }
    />
  );
}
