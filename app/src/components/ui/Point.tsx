import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One item of an explanation. Unlike a row, it never cuts its text short. */
export function Point({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: string;
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-soft">
        <Icon name={icon} size={20} color="accent" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="secondary">
          {children}
        </Text>
      </View>
    </View>
  );
}
