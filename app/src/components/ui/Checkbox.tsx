import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Caption } from './Caption';
import { Icon } from './Icon';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, description, value, onChange, disabled = false }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        color={disabled ? 'outline' : value ? 'accent' : 'secondary'}
      />
      <Caption label={label} description={description} />
    </Pressable>
  );
}
