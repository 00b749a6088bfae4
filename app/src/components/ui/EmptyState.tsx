import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-8 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-chip">
        <Icon name={icon} size={32} color="secondary" />
      </View>
      <Text role="heading" aria-level={2} variant="subheading" className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="secondary" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
