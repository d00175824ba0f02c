import type { MeasuredPosition } from '@dinbahi/domain/geo';
import type { TFunction } from 'i18next';

import { formatDistance } from '../../i18n';

/** The fifth decimal of a degree is about one metre. */
const DECIMAL_COUNT = 5;

/** Formats as `22.75330, 75.89370 · ±12 m`. */
export function formatPosition(t: TFunction, { lat, lng, accuracyM }: MeasuredPosition): string {
  return t('selfies.position', {
    lat: lat.toFixed(DECIMAL_COUNT),
    lng: lng.toFixed(DECIMAL_COUNT),
    accuracy: formatDistance(t, accuracyM),
  });
}
