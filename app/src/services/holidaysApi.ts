import type { CreateHolidayInput, Holiday, HolidayList } from '@dinbahi/domain/outlets';

import { api, invalidateOnSuccess } from './api';

const invalidatesTags = invalidateOnSuccess('outlets', 'attendance', 'leave', 'payroll');

const holidaysApi = api.injectEndpoints({
  endpoints: (build) => ({
    listHolidays: build.query<HolidayList, { businessId: string; year: number }>({
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/holidays`, params }),
      providesTags: ['outlets'],
    }),
    createHoliday: build.mutation<Holiday, CreateHolidayInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({
        method: 'POST',
        url: `/businesses/${businessId}/holidays`,
        data,
      }),
      invalidatesTags,
    }),
    removeHoliday: build.mutation<void, string>({
      query: (holidayId) => ({ method: 'DELETE', url: `/holidays/${holidayId}` }),
      invalidatesTags,
    }),
  }),
});

export const { useCreateHolidayMutation, useListHolidaysQuery, useRemoveHolidayMutation } =
  holidaysApi;
