import { formatRupees } from '@dinbahi/domain/money';
import {
  type CellUnit,
  COLUMN_UNITS,
  type FigureKey,
  type Figures,
  type ReportKind,
} from '@dinbahi/domain/reports';
import type { TFunction } from 'i18next';

import { formatDistance, formatDuration } from '../../i18n';

export function formatQuantity(t: TFunction, value: number, unit: CellUnit): string {
  switch (unit) {
    case 'minutes':
      return formatDuration(t, value);
    case 'metres':
      return formatDistance(t, value);
    case 'paise':
      return formatRupees(value);
    default:
      return String(value);
  }
}

export function formatFigure(
  t: TFunction,
  kind: ReportKind,
  figures: Figures,
  key: FigureKey,
): string {
  const value = figures[key] ?? 0;
  const unit = COLUMN_UNITS[key];

  if (unit === 'count' && kind === 'muster-roll') {
    return t('common.dayCount', { count: value });
  }
  if (unit === 'count' && kind === 'late-arrivals') {
    return t('reports.timeCount', { count: value });
  }

  return formatQuantity(t, value, unit);
}
