import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  description?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Stepper({ label, description, value, onChange, min = 1, max }: Props): ReactElement {
  const name = label.toLowerCase();
  return (
    <View className="flex-row items-center gap-2">
      <Caption label={label} description={description} />
      <IconButton
        icon="remove"
        variant="filled"
        label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="subheading" tabular aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="filled"
        label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
