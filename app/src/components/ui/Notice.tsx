import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { ground: 'border-accent/40 bg-accent-soft', ink: 'accent', icon: 'info-outline' },
  success: { ground: 'border-success/40 bg-success-soft', ink: 'success', icon: 'check-circle-outline' },
  warning: { ground: 'border-warning/40 bg-warning-soft', ink: 'warning', icon: 'warning-amber' },
  danger: { ground: 'border-danger/40 bg-danger-soft', ink: 'danger', icon: 'error-outline' },
} as const;

export type NoticeTone = keyof typeof LOOKS;

interface Props {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Notice({ message, title, tone = 'info', icon, action, className }: Props): ReactElement {
  const look = LOOKS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={classes('flex-row gap-3 rounded-xl border p-3', look.ground, className)}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="small" tone={look.ink} className="font-bold">
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && <Button variant="outline" size="sm" className="mt-1 self-start" {...action} />}
      </View>
    </View>
  );
}
