import type { Pin } from '@social-commerce/domain/listings/pin';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { nearestTown } from '@/lib/places';
import { canDrawMap, MapCanvas } from '@/platform/map/MapCanvas';
import { MAPBOX_TOKEN } from '@/platform/map/mapProps';

import { PinGlyph } from './PinGlyph';

/** Without streets, only the coast and the towns say where a pin is, so the view is wider. */
const VIEW = MAPBOX_TOKEN ? { zoom: 14, radiusKm: 0.2 } : { zoom: 11, radiusKm: 0.8 };

/** A small map: a circle around a public pin, or a point on an exact one. */
export function PinMap({ pin, exact }: { pin: Pin; exact: boolean }): ReactElement {
  const { lat, lng } = pin;
  const view = useMemo(() => ({ center: { lat, lng }, ...VIEW }), [lat, lng]);

  if (!canDrawMap) {
    const [town, decimals] = [nearestTown(pin), exact ? 5 : 3];
    return (
      <Notice
        icon="place"
        title={town ? `Near ${town}` : undefined}
        message={`${exact ? 'At' : 'Around'} ${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}. This version of the app has no map.`}
      />
    );
  }
  return (
    <View className="h-40 overflow-hidden rounded-xl border border-divider">
      <MapCanvas
        still
        label={exact ? 'Map of the exact pickup point' : 'Map of the pickup area'}
        camera={view}
        circle={exact ? undefined : view}
        markers={exact ? [{ key: 'pin', point: pin, content: <PinGlyph /> }] : []}
      />
    </View>
  );
}
