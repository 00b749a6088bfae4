import { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { useTheme } from '@/theme/useTheme';

import { browserStyle } from './browserStyle';
import { lngLat, MAX_ZOOM, pointAt, type MapProps } from './mapProps';

/** A new object after each move, so that whatever is laid over the map is placed again. */
type Drawn = { map: MapLibre } | 'failed' | undefined;

export function useMapLibre(frame: RefObject<HTMLDivElement | null>, props: MapProps): Drawn {
  const { label, camera, circle, still, onMoved, onPress } = props;
  const { scheme } = useTheme();
  const [drawn, setDrawn] = useState<Drawn>();
  const map = typeof drawn === 'object' ? drawn.map : undefined;

  const moved = useEffectEvent((made: MapLibre): void => {
    setDrawn({ map: made });
    onMoved?.({ center: pointAt(made.getCenter().toArray()), zoom: made.getZoom() });
  });
  const pressed = useEffectEvent((at: number[]): void => onPress?.(pointAt(at)));
  const open = useEffectEvent((container: HTMLDivElement): MapLibre | undefined => {
    try {
      const made = new MapLibre({
        container,
        center: lngLat(camera.center),
        zoom: camera.zoom,
        maxZoom: MAX_ZOOM,
        interactive: !still,
        dragRotate: false,
        touchPitch: false,
        attributionControl: false,
        locale: { 'Map.Title': label },
      });
      setDrawn({ map: made });
      return made;
    } catch {
      // The browser has WebGL turned off.
      setDrawn('failed');
      return undefined;
    }
  });

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The map can only be made once its frame is on the page.
    const made = frame.current ? open(frame.current) : undefined;
    if (!made) return undefined;
    made.touchZoomRotate.disableRotation();
    made.keyboard.disableRotation();
    made.on('move', () => moved(made));
    made.on('click', (event) => pressed(event.lngLat.toArray()));
    return () => void made.remove();
  }, [frame]);

  useEffect(() => void map?.setStyle(browserStyle(scheme, circle), { diff: false }), [map, scheme, circle]);
  useEffect(() => void map?.jumpTo({ center: lngLat(camera.center), zoom: camera.zoom }), [map, camera]);
  return drawn;
}
