import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  neutral: { ground: 'bg-chip', ink: 'secondary' },
  accent: { ground: 'bg-accent-soft', ink: 'accent' },
  success: { ground: 'bg-success-soft', ink: 'success' },
  warning: { ground: 'bg-warning-soft', ink: 'warning' },
  danger: { ground: 'bg-danger-soft', ink: 'danger' },
  overlay: { ground: 'bg-black/75', ink: 'white' },
} as const;

export type TagTone = keyof typeof LOOKS;

interface Props {
  label: string;
  tone?: TagTone;
  icon?: IconName;
  className?: string;
}

export function Tag({ label, tone = 'neutral', icon, className }: Props): ReactElement {
  const { ground, ink } = LOOKS[tone];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 self-start rounded-xl px-2 py-1',
        ground,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" tone={ink} tabular className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
