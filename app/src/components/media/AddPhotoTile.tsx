import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

interface Props {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ icon, label, disabled, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={classes(
        'min-h-24 w-24 items-center justify-center gap-1 rounded-xl border border-dashed border-outline bg-field active:opacity-60',
        disabled && 'opacity-50',
      )}
    >
      <Icon name={icon} color="accent" />
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}
