import type { ScanContext } from '@dinbahi/domain/attendance';

import { api } from './api';

export const scanApi = api.injectEndpoints({
  endpoints: (build) => ({
    getScanContext: build.query<ScanContext, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/scan-context` }),
      providesTags: ['attendance', 'checkpoints', 'leave', 'outlets', 'staff'],
    }),
  }),
});

export const { useGetScanContextQuery } = scanApi;
