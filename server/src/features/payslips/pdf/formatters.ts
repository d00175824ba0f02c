import { formatRupees, PAISE_PER_RUPEE } from '@dinbahi/domain/money';
import { type DateRange, type LocalDate, MINUTES_PER_HOUR, type Month } from '@dinbahi/domain/time';

// A date or month with no time parses as midnight UTC.
const MONTH_OPTIONS = { month: 'long', year: 'numeric', timeZone: 'UTC' } as const;
const DATE_FORMAT = new Intl.DateTimeFormat('en-IN', { ...MONTH_OPTIONS, day: 'numeric' });
const MONTH_FORMATS = {
  en: new Intl.DateTimeFormat('en-IN', MONTH_OPTIONS),
  hi: new Intl.DateTimeFormat('hi-IN', MONTH_OPTIONS),
};

export function formatMonth(month: Month, language: keyof typeof MONTH_FORMATS): string {
  return MONTH_FORMATS[language].format(new Date(month));
}

export function formatDate(date: LocalDate): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;

  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** Always shows paise, so that a column of amounts aligns on the decimal point. */
export function formatAmount(amountPaise: number): string {
  return formatRupees(amountPaise) + (amountPaise % PAISE_PER_RUPEE === 0 ? '.00' : '');
}
