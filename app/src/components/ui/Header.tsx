import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  back?: boolean;
  right?: ReactNode;
}

export function Header({ title, subtitle, back = true, right }: Props): ReactElement {
  return (
    <View
      className={classes(
        'min-h-14 flex-row items-center border-b border-divider pr-2',
        back ? 'pl-1' : 'pl-4',
      )}
    >
      {back && <BackButton />}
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
