import { getPayMonth, getPayPeriod } from '@dinbahi/domain/payroll';
import {
  addDays,
  addMonths,
  countDays,
  type DateRange,
  getWeekday,
  type LocalDate,
} from '@dinbahi/domain/time';

/** A `month` is a pay period, so that a report covers the same days as payroll. */
export type PeriodMode = 'day' | 'week' | 'month' | 'custom';

export interface ReportPeriod extends DateRange {
  mode: PeriodMode;
}

/** Returns the day, the week from Monday or the pay period that contains `date`. */
export function getPeriodAtDate(
  mode: Exclude<PeriodMode, 'custom'>,
  date: LocalDate,
  payCycleDay: number,
): ReportPeriod {
  switch (mode) {
    case 'day':
      return { mode, from: date, to: date };
    case 'week': {
      const monday = addDays(date, -((getWeekday(date) + 6) % 7));
      return { mode, from: monday, to: addDays(monday, 6) };
    }
    case 'month':
      return { mode, ...getPayPeriod(getPayMonth(date, payCycleDay), payCycleDay) };
  }
}

export function getAdjacentPeriod(
  period: ReportPeriod,
  direction: -1 | 1,
  payCycleDay: number,
): ReportPeriod {
  const { mode, from, to } = period;
  if (mode === 'month') {
    const month = addMonths(getPayMonth(from, payCycleDay), direction);
    return { mode, ...getPayPeriod(month, payCycleDay) };
  }

  const offsetDays = direction * countDays(period);

  return { mode, from: addDays(from, offsetDays), to: addDays(to, offsetDays) };
}

export function toPeriodParams(
  { mode, from, to }: ReportPeriod,
  payCycleDay: number,
): Record<string, string> {
  if (mode === 'day') {
    return { date: from };
  }

  return mode === 'month' ? { month: getPayMonth(from, payCycleDay) } : { from, to };
}
