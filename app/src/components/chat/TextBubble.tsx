import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';

export function TextBubble({ text, own }: { text: string; own: boolean }): ReactElement {
  return (
    <View
      className={classes(
        'max-w-[80%] rounded-[20px] px-3.5 py-2',
        own ? 'rounded-br-md bg-button' : 'rounded-bl-md border border-divider bg-chip',
      )}
    >
      <Text selectable tone={own ? 'white' : 'primary'}>
        {text}
      </Text>
    </View>
  );
}
