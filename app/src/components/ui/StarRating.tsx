import type { ReactElement } from 'react';
import { View } from 'react-native';
import { plural } from '@/lib/plural';
import { Tappable } from '@/platform/Tappable';
import { Icon, type IconName } from './Icon';

interface Props {
  value: number;
  /** Turns the stars into a control. */
  onChange?: (stars: number) => void;
  size?: number;
}

const STARS = [1, 2, 3, 4, 5];

function starIcon(filled: number): IconName {
  if (filled >= 0.75) return 'star';
  return filled >= 0.25 ? 'star-half' : 'star-border';
}

export function StarRating({ value, onChange, size = onChange ? 36 : 16 }: Props): ReactElement {
  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${Number(value.toFixed(1))} out of 5 stars`}
        className="flex-row"
      >
        {STARS.map((star) => (
          <Icon key={star} name={starIcon(value - star + 1)} size={size} color="star" />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row">
      {STARS.map((star) => (
        <Tappable
          key={star}
          role="radio"
          aria-label={plural(star, 'star')}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon name={starIcon(value - star + 1)} size={size} color="star" />
        </Tappable>
      ))}
    </View>
  );
}
