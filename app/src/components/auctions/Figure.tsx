import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function Figure({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="shrink">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}
