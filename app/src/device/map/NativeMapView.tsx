import type { ReactElement } from 'react';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';

import { calculateMapRegion } from './calculateMapRegion';
import type { MapPoint, MapViewProps } from './MapService';

const DASH_PATTERN = [12, 12];

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { markers, segments, isDark, onMarkerPress, style } = props;
  const colorScheme = isDark ? 'dark' : 'light';
  const region = calculateMapRegion([...markers, ...segments.flatMap(({ points }) => points)]);

  // On Android, `region` waits for the map's first layout, which `animateToRegion` does not, and
  // `userInterfaceStyle` is read only at mount. An unchanged `region` keeps the user's pan and zoom.
  return (
    <MapView
      key={colorScheme}
      region={region}
      userInterfaceStyle={colorScheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={style}
    >
      {segments.map((segment, index) => (
        <Polyline
          // Android keeps a line's dash pattern when the prop is removed, so a change remounts it.
          key={`${index}-${segment.isDashed}`}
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
