import Mapbox from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { circleShape, lngLat, MAPBOX_TOKEN, mapboxStyle, MAX_ZOOM, pointAt, type MapProps } from './mapProps';

/** Mapbox crashes when it is mounted without a token, so check this first. */
export const canDrawMap = MAPBOX_TOKEN !== undefined;

if (MAPBOX_TOKEN) void Mapbox.setAccessToken(MAPBOX_TOKEN);

export function MapCanvas({
  label,
  camera,
  circle,
  markers,
  still,
  onMoved,
  onPress,
}: MapProps): ReactElement {
  const { scheme, colors } = useTheme();
  const lens = useRef<ComponentRef<typeof Mapbox.Camera>>(null);
  const [opening] = useState({ centerCoordinate: lngLat(camera.center), zoomLevel: camera.zoom });

  useEffect(() => {
    lens.current?.setCamera({
      centerCoordinate: lngLat(camera.center),
      zoomLevel: camera.zoom,
      animationDuration: 0,
    });
  }, [camera]);

  return (
    <View aria-label={label} className="flex-1">
      <Mapbox.MapView
        style={{ flex: 1 }}
        styleURL={`mapbox://styles/${mapboxStyle(scheme)}`}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android's default surface can't be clipped to rounded corners.
        surfaceView={false}
        onWillStartLoadingMap={() => Mapbox.setTelemetryEnabled(false)}
        onCameraChanged={({ properties }) =>
          onMoved?.({ center: pointAt(properties.center), zoom: properties.zoom })
        }
        onPress={({ geometry }) => onPress?.(pointAt(geometry.coordinates))}
      >
        <Mapbox.Camera ref={lens} {...opening} animationMode="none" maxZoomLevel={MAX_ZOOM} />
        <Mapbox.ShapeSource id="circle" shape={circleShape(circle)}>
          <Mapbox.FillLayer id="circle-fill" style={{ fillColor: colors.accent, fillOpacity: 0.12 }} />
          <Mapbox.LineLayer id="circle-edge" style={{ lineColor: colors.accent, lineWidth: 1.5 }} />
        </Mapbox.ShapeSource>
        {markers?.map(({ key, point, content }) => (
          <Mapbox.MarkerView key={key} coordinate={lngLat(point)} allowOverlap>
            {content}
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    </View>
  );
}
