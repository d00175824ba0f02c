import type { TFunction } from 'i18next';

const METRES_PER_KILOMETRE = 1000;

/** Formats as `850 m` or `2.4 km`. */
export function formatDistance(t: TFunction, distanceM: number): string {
  const wholeMetres = Math.round(distanceM);
  if (wholeMetres < METRES_PER_KILOMETRE) return t('formats.metres', { distance: wholeMetres });

  const distanceKm = Number((wholeMetres / METRES_PER_KILOMETRE).toFixed(1));
  return t('formats.kilometres', { distance: distanceKm });
}
