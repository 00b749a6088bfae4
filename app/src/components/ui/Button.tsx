import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const buttonClasses = cva('flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-button',
      secondary: 'border border-divider bg-chip',
      outline: 'border border-outline',
      ghost: '',
      danger: 'bg-danger-button',
    },
    size: { md: 'min-h-12 px-5', sm: 'min-h-11 min-w-11 px-4' },
  },
});

const LABEL_TONES = {
  primary: 'white',
  secondary: 'primary',
  outline: 'primary',
  ghost: 'accent',
  danger: 'white',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  loading?: boolean;
  disabled?: boolean;
}

interface Props extends Action {
  variant?: keyof typeof LABEL_TONES;
  size?: 'md' | 'sm';
  icon?: IconName;
  /** What a screen reader says, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  loading = false,
  disabled = false,
  variant = 'primary',
  size = 'md',
  icon,
  accessibilityLabel,
  className,
}: Props): ReactElement {
  const { colors } = useTheme();
  const tone = LABEL_TONES[variant];
  return (
    <Tappable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={classes(buttonClasses({ variant, size }), disabled && 'opacity-50', className)}
    >
      {loading && <ActivityIndicator aria-hidden color={tone === 'white' ? tone : colors[tone]} />}
      {!loading && icon && <Icon name={icon} size={20} color={tone} />}
      <Text
        variant={size === 'sm' ? 'small' : 'body'}
        tone={tone}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Tappable>
  );
}
