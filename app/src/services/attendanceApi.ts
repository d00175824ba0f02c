import type { AttendanceCalendar, OutletToday } from '@dinbahi/domain/attendance';
import type { DateRange, LocalDate } from '@dinbahi/domain/time';

import { api } from './api';

const attendanceApi = api.injectEndpoints({
  endpoints: (build) => ({
    // `date` is only part of the cache key, so that an earlier day's list is never shown as today's.
    getToday: build.query<OutletToday, { outletId: string; date: LocalDate }>({
      query: ({ outletId }) => ({ url: `/outlets/${outletId}/today` }),
      providesTags: ['attendance', 'staff'],
    }),
    getAttendance: build.query<AttendanceCalendar, { staffId: string } & DateRange>({
      query: ({ staffId, ...range }) => ({ url: `/staff/${staffId}/attendance`, params: range }),
      providesTags: ['attendance'],
    }),
  }),
});

export const { useGetAttendanceQuery, useGetTodayQuery } = attendanceApi;
