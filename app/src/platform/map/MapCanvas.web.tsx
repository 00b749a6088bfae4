import { lazy, Suspense, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import type { MapProps } from './mapProps';

export const canDrawMap = 'WebGLRenderingContext' in globalThis;

const NOT_LOADED = (
  <Text variant="small" tone="secondary" className="m-auto p-4 text-center">
    The map couldn&apos;t be loaded. Check your connection and reload the page.
  </Text>
);

// The library is a megabyte, so it is fetched when the first map comes into view.
const BrowserMap = lazy(() =>
  import('./BrowserMap').then(
    (loaded) => ({ default: loaded.BrowserMap }),
    () => ({ default: (): ReactElement => NOT_LOADED }),
  ),
);

export function MapCanvas(props: MapProps): ReactElement {
  const frame = useRef<View & Element>(null);
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setSeen(true);
    });
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  return (
    <View ref={frame} className="flex-1 overflow-hidden bg-accent-soft">
      <Suspense>{seen && <BrowserMap {...props} />}</Suspense>
    </View>
  );
}
