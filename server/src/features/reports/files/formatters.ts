import { METRES_PER_KILOMETRE } from '@dinbahi/domain/geo';
import {
  type CellUnit,
  type CellValue,
  COLUMN_UNITS,
  type FigureKey,
  type Figures,
  type Report,
  REPORT_TABLES,
  REPORT_TEXTS,
  translateCell,
} from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';
import { type DateRange, type LocalDate, MINUTES_PER_HOUR } from '@dinbahi/domain/time';

import { formatAmount } from '../../payslips/pdf/formatters';
import { FILE_TEXTS } from './fileTexts';

const DATE_FORMATS = createDateFormats({ dateStyle: 'long' });
const WEEKDAY_FORMATS = createDateFormats({ weekday: 'narrow' });

/** Formats a printed cell. To fit a narrow column, minutes read `1:05` and metres `2.4`, in km. */
export function formatCell(value: CellValue, unit: CellUnit, language: Language): string {
  if (typeof value !== 'number') {
    return translateCell(value ?? '', unit, REPORT_TEXTS[language]);
  }

  switch (unit) {
    case 'paise':
      return formatAmount(value);
    case 'metres':
      return (value / METRES_PER_KILOMETRE).toFixed(1);
    case 'minutes':
      return `${Math.floor(value / MINUTES_PER_HOUR)}:${String(value % MINUTES_PER_HOUR).padStart(2, '0')}`;
    default:
      return String(value);
  }
}

/** Formats a figure with its unit, for text outside a table. */
export function formatFigure(figures: Figures, key: FigureKey, language: Language): string {
  const unit = COLUMN_UNITS[key];
  const suffixes: Partial<Record<CellUnit, string>> = {
    minutes: ` ${FILE_TEXTS[language].hoursUnit}`,
    metres: ` ${REPORT_TEXTS[language].units.metres}`,
  };

  return formatCell(figures[key] ?? 0, unit, language) + (suffixes[unit] ?? '');
}

export function listHighlights(
  { kind, totals }: Report,
  language: Language,
): { label: string; value: string }[] {
  return REPORT_TABLES[kind].highlights.map((key) => ({
    label: REPORT_TEXTS[language].columns[key],
    value: formatFigure(totals, key, language),
  }));
}

/** Formats as `Agrawal Namkeen · All outlets`. */
export function formatScope({ businessName, outletName }: Report, language: Language): string {
  return `${businessName} · ${outletName ?? REPORT_TEXTS[language].allOutlets}`;
}

/** Formats as `1 – 30 September 2026`, or as one date if both ends are the same. */
export function formatRange({ from, to }: DateRange, language: Language): string {
  return DATE_FORMATS[language].formatRange(new Date(from), new Date(to)).replace(/\s*–\s*/, ' – ');
}

export function formatWeekday(date: LocalDate, language: Language): string {
  return WEEKDAY_FORMATS[language].format(new Date(date));
}

function createDateFormats(
  options: Intl.DateTimeFormatOptions,
): Record<Language, Intl.DateTimeFormat> {
  // A date with no time parses as midnight UTC.
  const utcOptions = { ...options, timeZone: 'UTC' };

  return {
    en: new Intl.DateTimeFormat('en-IN', utcOptions),
    hi: new Intl.DateTimeFormat('hi-IN', utcOptions),
  };
}
