import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The words of a choice: its name, and a line that explains it. */
export function Caption({ label, description }: { label: string; description?: string }): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="strong">{label}</Text>
      {description ? (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
