import type { ReactElement } from 'react';

import { Icon, type IconColor, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

interface Props {
  icon: IconName;
  label: string;
  /** Beside the icon, or under it over a video. */
  caption?: string;
  color?: IconColor;
  overVideo: boolean;
  onPress: () => void;
}

export function CountButton({ icon, label, caption, color, overVideo, onPress }: Props): ReactElement {
  const ink = overVideo ? 'white' : 'secondary';
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={classes(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        overVideo ? 'rounded-full bg-black/60 py-2' : 'flex-1 flex-row gap-1.5',
      )}
    >
      <Icon name={icon} size={overVideo ? 24 : 20} color={color ?? ink} />
      {caption ? (
        <Text variant={overVideo ? 'caption' : 'small'} tone={ink} tabular maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}
