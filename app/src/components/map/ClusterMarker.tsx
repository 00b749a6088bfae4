import type { ReactElement } from 'react';
import { View } from 'react-native';

import { offerLabel } from '@/components/market/priceLabel';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';

import type { Cluster } from './clusters';

/** One listing shows its price, and several show how many. */
export function ClusterMarker({ cluster, onPress }: { cluster: Cluster; onPress: () => void }): ReactElement {
  const { listings } = cluster;
  const only = listings.length === 1 ? listings[0] : undefined;
  const price = only && (only.type === 'trade' ? 'Trade' : offerLabel(only).replace(/\.00$/, ''));
  return (
    <Tappable
      role="button"
      aria-label={only ? `${only.title}, ${price}` : `${listings.length} listings`}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
    >
      <View
        className={classes(
          'items-center justify-center rounded-full',
          only
            ? 'border border-accent bg-card px-2 py-1'
            : 'min-h-10 min-w-10 border-2 border-white bg-button px-1',
        )}
      >
        <Text
          variant={only ? 'caption' : 'small'}
          tone={only ? 'primary' : 'white'}
          tabular
          className="font-bold"
        >
          {price ?? listings.length}
        </Text>
      </View>
    </Tappable>
  );
}
