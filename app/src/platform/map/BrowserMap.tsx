import type { Point } from '@social-commerce/domain/search/distance';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TOWNS } from '@/lib/towns';

import { lngLat, MAPBOX_TOKEN, type MapProps } from './mapProps';
import { useMapLibre } from './useMapLibre';

/** Further out, the names of the towns would cover each other. */
const TOWNS_FROM_ZOOM = 9.5;

export function BrowserMap(props: MapProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const drawn = useMapLibre(frame, props);
  const map = typeof drawn === 'object' ? drawn.map : undefined;

  function over(key: string, point: Point, content: ReactElement): ReactElement | null {
    if (!map?.getBounds().contains(lngLat(point))) return null;
    const { x, y } = map.project(lngLat(point));
    return (
      <div
        key={key}
        style={{
          position: 'absolute',
          left: x,
          top: y,
          width: 'max-content',
          translate: '-50% -50%',
          pointerEvents: 'none',
        }}
      >
        <View pointerEvents="box-none">{content}</View>
      </div>
    );
  }

  const towns = map && !MAPBOX_TOKEN && map.getZoom() >= TOWNS_FROM_ZOOM ? TOWNS : [];
  return (
    <>
      <div
        ref={frame}
        style={{ position: 'absolute', inset: 0, touchAction: props.still ? 'auto' : 'none' }}
      />
      {towns.map((town) =>
        over(
          town.label,
          town,
          <Text
            aria-hidden
            variant="caption"
            tone="secondary"
            className="pointer-events-none mt-12 select-none"
          >
            {town.label}
          </Text>,
        ),
      )}
      {props.markers?.map(({ key, point, content }) => over(key, point, content))}
      {map && !props.still && (
        <View className="absolute right-3 top-3 gap-2">
          <IconButton icon="add" label="Zoom in" variant="overlay" onPress={() => map.zoomIn()} />
          <IconButton icon="remove" label="Zoom out" variant="overlay" onPress={() => map.zoomOut()} />
        </View>
      )}
      {MAPBOX_TOKEN && (
        <Text variant="caption" className="absolute bottom-0 left-0 bg-page/80 px-1">
          © Mapbox © OpenStreetMap
        </Text>
      )}
      {drawn === 'failed' && (
        <Text variant="small" tone="secondary" className="m-auto p-4 text-center">
          This browser can&apos;t draw maps.
        </Text>
      )}
    </>
  );
}
