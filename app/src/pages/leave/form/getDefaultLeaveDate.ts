import { type LeaveContext, listWorkingDates } from '@dinbahi/domain/leave';
import { addDays, isDateInRange, type LocalDate } from '@dinbahi/domain/time';

const SEARCH_DAYS = 60;

/** Returns the first working date from `today` with no leave, so that a new form has no error. */
export function getDefaultLeaveDate(context: LeaveContext, today: LocalDate): LocalDate {
  const range = { from: today, to: addDays(today, SEARCH_DAYS) };

  const availableDate = listWorkingDates(context.calendar, range).find(
    (date) => !context.reservations.some((reservation) => isDateInRange(date, reservation)),
  );

  return availableDate ?? today;
}
