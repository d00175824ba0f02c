import type { MapPoint, MapViewProps } from '@dinbahi/app/src/device/map/MapService';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

const FITTED_SPAN_PERCENT = 70;
const MIN_SPAN_DEGREES = 0.002;
const MARKER_SIZE = 22;
const STREETS_PATH = 'M0 22H100M0 48H100M0 77H100M18 0V100M45 0V100M80 0V100M0 95L100 8';

/** Maps `value` to a percentage of the view, with the range of `values` centred. */
function scaleToPercent(value: number, values: number[]): number {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min, MIN_SPAN_DEGREES);
  return 50 + ((value - (min + max) / 2) / span) * FITTED_SPAN_PERCENT;
}

/** Draws markers and segments over a fixed street pattern, with no map tiles. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { markers, segments, isDark, onMarkerPress, style } = props;
  const points = [...markers, ...segments.flatMap((segment) => segment.points)];
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const getX = (point: MapPoint): number => scaleToPercent(point.lng, longitudes);
  const getY = (point: MapPoint): number => 100 - scaleToPercent(point.lat, latitudes);

  return (
    <View style={[{ backgroundColor: isDark ? '#242F3E' : '#E8EAED' }, style]} testID="map">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STREETS_PATH} stroke={isDark ? '#38414E' : '#FFFFFF'} strokeWidth={2} />
        {segments.map((segment, index) => (
          <Polyline
            key={index}
            testID={segment.isDashed ? 'map-dashed-segment' : 'map-segment'}
            points={segment.points.map((point) => `${getX(point)},${getY(point)}`).join(' ')}
            fill="none"
            stroke={segment.color}
            strokeWidth={4}
            strokeDasharray={segment.isDashed ? '6 6' : undefined}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.title}
          onPress={() => onMarkerPress?.(marker.id)}
          style={[
            styles.marker,
            { backgroundColor: marker.color, left: `${getX(marker)}%`, top: `${getY(marker)}%` },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
  },
});
