import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { Tappable } from '@/platform/Tappable';

interface Props {
  count: number;
  noun: string;
  onPress: () => void;
}

export function FollowCount({ count, noun, onPress }: Props): ReactElement {
  return (
    <Tappable role="button" onPress={onPress} className="min-h-11 justify-center active:opacity-60">
      <Text variant="small" tone="secondary">
        <Text variant="small" tabular className="font-bold">
          {count.toLocaleString()}
        </Text>{' '}
        {noun}
      </Text>
    </Tappable>
  );
}
