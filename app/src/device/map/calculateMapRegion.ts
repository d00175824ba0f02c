import type { Region } from 'react-native-maps';

import type { MapPoint } from './MapService';

const INDIA_REGION: Region = { latitude: 22, longitude: 80, latitudeDelta: 30, longitudeDelta: 30 };
const PADDING_FACTOR = 1.5;
/** About 500 m, so that a single point shows its neighbourhood. */
const MIN_DELTA_DEGREES = 0.005;

function calculateAxisRange(values: number[]): [center: number, delta: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * PADDING_FACTOR, MIN_DELTA_DEGREES)];
}

export function calculateMapRegion(points: MapPoint[]): Region {
  if (points.length === 0) {
    return INDIA_REGION;
  }

  const [latitude, latitudeDelta] = calculateAxisRange(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = calculateAxisRange(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
