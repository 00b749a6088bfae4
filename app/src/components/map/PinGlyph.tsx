import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** The room below it puts the pin's tip at the centre. */
export function PinGlyph(): ReactElement {
  return (
    <View pointerEvents="none" className="pb-[34px]">
      <Icon name="place" size={40} color="accent" />
    </View>
  );
}
