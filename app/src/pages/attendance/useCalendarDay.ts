import type { CalendarDay } from '@dinbahi/domain/attendance';
import { getMonth, getMonthRange, type LocalDate } from '@dinbahi/domain/time';

import { getQueryData, type QueryResult } from '../../components/query';
import { useGetAttendanceQuery } from '../../services/attendanceApi';

/** Reads the whole month, which shares the calendar's cache and therefore also opens offline. */
export function useCalendarDay(
  staffId: string,
  date: LocalDate,
): { day: CalendarDay | undefined; query: QueryResult<unknown> } {
  const query = useGetAttendanceQuery({ staffId, ...getMonthRange(getMonth(date)) });

  return { day: getQueryData(query)?.days.find((day) => day.date === date), query };
}
