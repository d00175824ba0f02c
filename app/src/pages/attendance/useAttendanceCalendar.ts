import type { AttendanceCalendar, CalendarDay } from '@dinbahi/domain/attendance';
import { getMonth, getMonthRange, type LocalDate, type Month } from '@dinbahi/domain/time';
import { useState } from 'react';

import { getQueryData, type QueryResult } from '../../components/query';
import { useToday } from '../../hooks/useToday';
import { useGetAttendanceQuery } from '../../services/attendanceApi';

export interface CalendarState {
  query: QueryResult<AttendanceCalendar>;
  month: Month;
  /** The selected date's day, or the month's last day if it has none for that date. */
  selectedDay: CalendarDay | undefined;
  selectMonth: (month: Month) => void;
  selectDate: (date: LocalDate) => void;
}

/** The screen holds this state, so that its footer can act on the selected day. */
export function useAttendanceCalendar(staffId: string, initialDate?: LocalDate): CalendarState {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate ?? today);
  const [month, setMonth] = useState(getMonth(selectedDate));

  const query = useGetAttendanceQuery({ staffId, ...getMonthRange(month) });
  const days = getQueryData(query)?.days;

  return {
    query,
    month,
    selectedDay: days?.find(({ date }) => date === selectedDate) ?? days?.at(-1),
    selectMonth: setMonth,
    selectDate: setSelectedDate,
  };
}
