import type { Store } from '@social-commerce/domain/stores/endpoints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function StoreSummary({ store, onEdit }: { store: Store; onEdit: () => void }): ReactElement {
  return (
    <View className="gap-3 px-2 py-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={store.name} uri={store.logoUrl} size={64} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {store.name}
          </Text>
          <Text variant="small" tone="secondary">
            Prices in {store.currency}
          </Text>
        </View>
        <Button label="Edit" accessibilityLabel="Edit store" variant="outline" size="sm" onPress={onEdit} />
      </View>
      {store.description !== '' && <Text numberOfLines={6}>{store.description}</Text>}
    </View>
  );
}
