import { addDays, addMonths, type DateRange, getMonth, type LocalDate, type Month } from '../time';

/** Returns the dates that `month` pays for: `2026-09` with `payCycleDay` 7 is 7 September to 6 October. */
export function getPayPeriod(month: Month, payCycleDay: number): DateRange {
  return {
    from: getPeriodStart(month, payCycleDay),
    to: addDays(getPeriodStart(addMonths(month, 1), payCycleDay), -1),
  };
}

/** Returns the month whose pay period contains `date`. */
export function getPayMonth(date: LocalDate, payCycleDay: number): Month {
  const month = getMonth(date);

  return date < getPeriodStart(month, payCycleDay) ? addMonths(month, -1) : month;
}

function getPeriodStart(month: Month, payCycleDay: number): LocalDate {
  return `${month}-${String(payCycleDay).padStart(2, '0')}`;
}
