import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

interface Props {
  count: number;
  noun: string;
  onPress: () => void;
}

export function FollowCount({ count, noun, onPress }: Props): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="min-h-11 justify-center active:opacity-60">
      <Text variant="small" tone="secondary">
        <Text variant="small" tabular className="font-bold">
          {count.toLocaleString()}
        </Text>{' '}
        {noun}
      </Text>
    </Pressable>
  );
}
