import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="strong" className="px-4 pb-1 pt-4">
      {title}
    </Text>
  );
}
