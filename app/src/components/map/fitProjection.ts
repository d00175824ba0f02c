import type { MapPoint } from '../../device/map/MapService';

const METRES_PER_DEGREE = 111_195;

/** Keeps jitter around a single spot from filling the view. */
const MIN_EXTENT_M = 300;

export interface Size {
  width: number;
  height: number;
}

interface Projection {
  metresPerPixel: number;
  projectPoint(point: MapPoint): { x: number; y: number };
}

function measureRange(values: number[]): { centre: number; extent: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);

  return { centre: (min + max) / 2, extent: max - min };
}

/**
 * Centres at least one point in `size`, `padding` from its edges, with north up and one scale on
 * both axes. The projection is equirectangular, which is accurate across a district.
 */
export function fitProjection(points: MapPoint[], size: Size, padding: number): Projection {
  const latitudes = measureRange(points.map(({ lat }) => lat));
  const longitudes = measureRange(points.map(({ lng }) => lng));
  const metresPerDegreeLng = METRES_PER_DEGREE * Math.cos((latitudes.centre * Math.PI) / 180);

  const metresPerPixel = Math.max(
    Math.max(longitudes.extent * metresPerDegreeLng, MIN_EXTENT_M) / (size.width - 2 * padding),
    Math.max(latitudes.extent * METRES_PER_DEGREE, MIN_EXTENT_M) / (size.height - 2 * padding),
  );

  return {
    metresPerPixel,
    projectPoint: ({ lat, lng }) => ({
      x: size.width / 2 + ((lng - longitudes.centre) * metresPerDegreeLng) / metresPerPixel,
      y: size.height / 2 - ((lat - latitudes.centre) * METRES_PER_DEGREE) / metresPerPixel,
    }),
  };
}
