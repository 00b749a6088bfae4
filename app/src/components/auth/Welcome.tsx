import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Welcome(): ReactElement {
  return (
    <View className="items-center gap-2 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-button">
        <Icon name="storefront" size={36} color="white" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        Social Commerce
      </Text>
      <Text tone="secondary" className="text-center">
        Buy, sell, bid and keep up with your people.
      </Text>
    </View>
  );
}
