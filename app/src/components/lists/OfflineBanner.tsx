import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOfflineCause, useOnline } from '@/hooks/useOnline';

/** Draws nothing while online. */
export function OfflineBanner({
  message = 'Showing what was saved.',
}: {
  message?: string;
}): ReactElement | null {
  const cause = useOfflineCause();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center gap-2 border-b border-warning/40 bg-warning-soft px-4 py-2"
    >
      <Icon name="cloud-off" size={18} color="warning" />
      <Text variant="small" tone="warning" className="flex-1">
        {`${cause} ${message}`}
      </Text>
    </View>
  );
}
