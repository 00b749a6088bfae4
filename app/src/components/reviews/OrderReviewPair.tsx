import type { OrderReviews } from '@social-commerce/domain/reviews/schemas';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';

import { ReviewRow } from './ReviewRow';

interface Props {
  reviews: OrderReviews;
  otherName: string;
}

export function OrderReviewPair({ reviews: { mine, theirs }, otherName }: Props): ReactElement | null {
  if (!mine && !theirs) return null;
  const sealed = `Yours shows once ${otherName} has written one too, or the time for reviews ends.`;
  return (
    <Section flush title="Reviews" description={theirs ? undefined : sealed}>
      {theirs && <ReviewRow review={theirs} />}
      {mine && <ReviewRow review={mine} />}
    </Section>
  );
}
