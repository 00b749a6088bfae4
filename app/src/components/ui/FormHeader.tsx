import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
  /** Going back is the default. */
  onCancel?: () => void;
}

export function FormHeader({ title, action, onCancel }: Props): ReactElement {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-divider py-1 pr-3">
      <View className="min-w-20 items-start">
        <Button label="Cancel" variant="ghost" size="sm" onPress={onCancel ?? goBack} />
      </View>
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-[68px] items-end">{action && <Button size="sm" {...action} />}</View>
    </View>
  );
}
