import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './Text';

/** An unread count. Screen readers skip it, so its control's label must include the number. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={classes('h-5 min-w-5 items-center justify-center rounded-full bg-button px-1', className)}
    >
      <Text variant="caption" tone="white" tabular maxFontSizeMultiplier={1.2} className="font-bold">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
