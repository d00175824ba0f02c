import { useEffect, useRef, type ReactElement } from 'react';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';

import { calculateMapRegion } from './calculateMapRegion';
import type { MapPoint, MapViewProps } from './MapService';

const DASH_PATTERN = [12, 12];

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { markers, segments, isDark, onMarkerPress, style } = props;
  const mapRef = useRef<MapView>(null);
  const region = calculateMapRegion([...markers, ...segments.flatMap(({ points }) => points)]);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the numbers, so that a render with the same points keeps the user's pan and zoom.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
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
