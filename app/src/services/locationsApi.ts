import type { DayTrail, OutletFieldStaff } from '@dinbahi/domain/locations';
import type { LocalDate } from '@dinbahi/domain/time';

import { api } from './api';

// Scans and selfies add pings, and corrections delete them.
const locationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFieldStaff: build.query<OutletFieldStaff, string>({
      query: (outletId) => ({ url: `/outlets/${outletId}/field-staff` }),
      providesTags: ['locations', 'attendance', 'selfies', 'staff'],
    }),
    getTrail: build.query<DayTrail, { staffId: string; date: LocalDate }>({
      query: ({ staffId, date }) => ({ url: `/staff/${staffId}/trails/${date}` }),
      providesTags: ['locations', 'attendance', 'selfies'],
    }),
  }),
});

export const { useGetTrailQuery, useListFieldStaffQuery } = locationsApi;
