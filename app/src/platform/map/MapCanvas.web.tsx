import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import type { MapProps } from './mapProps';

export const canDrawMap = 'WebGLRenderingContext' in globalThis;

const NOT_LOADED = (
  <Text variant="small" tone="secondary" className="m-auto p-4 text-center">
    The map couldn&apos;t be loaded. Check your connection and reload the page.
  </Text>
);

// The library is a megabyte, so it is fetched when the first map opens.
const BrowserMap = lazy(() =>
  import('./BrowserMap').then(
    (loaded) => ({ default: loaded.BrowserMap }),
    () => ({ default: (): ReactElement => NOT_LOADED }),
  ),
);

export function MapCanvas(props: MapProps): ReactElement {
  return (
    <View className="flex-1 overflow-hidden bg-accent-soft">
      <Suspense>
        <BrowserMap {...props} />
      </Suspense>
    </View>
  );
}
