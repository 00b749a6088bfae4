import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { InfoPage } from '@/navigation/types';

const PAGES: { page: InfoPage; label: string }[] = [
  { page: 'terms', label: 'Terms' },
  { page: 'privacy', label: 'Privacy' },
  { page: 'banned-goods', label: 'Banned goods' },
  { page: 'safety', label: 'Safety' },
];

export function PolicyLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="small" tone="secondary" className="text-center">
        By creating an account you agree to the terms.
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {PAGES.map(({ page, label }) => (
          <Button
            key={page}
            label={label}
            variant="ghost"
            size="sm"
            className="px-2"
            onPress={() => navigation.navigate('Info', { page })}
          />
        ))}
      </View>
    </View>
  );
}
