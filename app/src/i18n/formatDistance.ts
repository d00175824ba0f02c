import { METRES_PER_KILOMETRE } from '@dinbahi/domain/geo';
import type { TFunction } from 'i18next';

/** Formats as `850 m` or `2.4 km`. */
export function formatDistance(t: TFunction, distanceM: number): string {
  const wholeMetres = Math.round(distanceM);
  if (wholeMetres < METRES_PER_KILOMETRE) return t('formats.metres', { distance: wholeMetres });

  const distanceKm = Number((wholeMetres / METRES_PER_KILOMETRE).toFixed(1));
  return t('formats.kilometres', { distance: distanceKm });
}
