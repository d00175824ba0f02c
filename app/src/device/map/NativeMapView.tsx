import type { ReactElement } from 'react';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';

import { calculateMapRegion } from './calculateMapRegion';
import type { MapPoint, MapViewProps } from './MapService';

const DASH_PATTERN = [12, 12];

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

/**
 * Changes with what a mounted Android map cannot update: it reads `userInterfaceStyle` once, keeps
 * a removed dash pattern, and overwrites the child at the index where another is inserted.
 */
function buildMountKey({ markers, segments, isDark }: MapViewProps): string {
  const dashFlags = segments.map(({ isDashed }) => isDashed);
  const markerIds = markers.map(({ id }) => id);

  return [isDark, ...dashFlags, ...markerIds].join();
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { markers, segments, isDark, onMarkerPress, style } = props;
  const region = calculateMapRegion([...markers, ...segments.flatMap(({ points }) => points)]);

  // On Android, `region` waits for the map's first layout, which `animateToRegion` does not.
  // An unchanged `region` keeps the user's pan and zoom.
  return (
    <MapView
      key={buildMountKey(props)}
      region={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={style}
    >
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment.points.map(toLatLng)}
          strokeColor={segment.color}
          strokeWidth={4}
          lineDashPattern={segment.isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          title={marker.title}
          description={marker.description}
          pinColor={marker.color}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </MapView>
  );
}
