import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { classes } from '@/lib/classes';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  back?: boolean;
  right?: ReactNode;
}

export function Header({ title, subtitle, back = true, right }: Props): ReactElement {
  const goBack = useGoBack();
  return (
    <View
      className={classes(
        'min-h-14 flex-row items-center border-b border-divider pr-2',
        back ? 'pl-1' : 'pl-4',
      )}
    >
      {back && <IconButton icon="arrow-back" label="Back" onPress={goBack} className="mr-1" />}
      <View className="flex-1 py-1">
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
