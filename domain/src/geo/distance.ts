import type { Position } from './schemas';

export const METRES_PER_KILOMETRE = 1000;

const EARTH_RADIUS_M = 6_371_000;

/** Returns the great-circle distance in metres, by the haversine formula. */
export function getDistanceM(start: Position, end: Position): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
