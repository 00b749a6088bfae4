import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/useTheme';

import type { PagedQueryState } from './queryState';

export function NextPageFooter({ query }: { query: PagedQueryState<unknown> }): ReactElement | null {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.secondary} className="py-6" />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-2 py-6">
      <Text variant="small" tone="secondary">
        {"The rest didn't load."}
      </Text>
      <Button label="Retry" variant="secondary" size="sm" onPress={() => void query.fetchNextPage()} />
    </View>
  );
}
