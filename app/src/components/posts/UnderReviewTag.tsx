import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';

export function UnderReviewTag(): ReactElement {
  return <Tag tone="warning" icon="visibility-off" label="Under review: only you can see it" />;
}
