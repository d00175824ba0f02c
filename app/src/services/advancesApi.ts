import type {
  Advance,
  AdvanceLedger,
  CreateAdvanceInput,
  CreateRepaymentInput,
} from '@dinbahi/domain/advances';

import { api, invalidateOnSuccess } from './api';

const advancesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAdvanceLedger: build.query<AdvanceLedger, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/advances` }),
      providesTags: ['advances'],
    }),
    recordAdvance: build.mutation<Advance, CreateAdvanceInput & { staffId: string }>({
      query: ({ staffId, ...data }) => ({
        method: 'POST',
        url: `/staff/${staffId}/advances`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('advances'),
    }),
    voidAdvance: build.mutation<Advance, string>({
      query: (advanceId) => ({ method: 'POST', url: `/advances/${advanceId}/void` }),
      invalidatesTags: invalidateOnSuccess('advances'),
    }),
    recordRepayment: build.mutation<Advance, CreateRepaymentInput & { advanceId: string }>({
      query: ({ advanceId, ...data }) => ({
        method: 'POST',
        url: `/advances/${advanceId}/repayments`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('advances'),
    }),
    removeRepayment: build.mutation<Advance, { advanceId: string; repaymentId: string }>({
      query: ({ advanceId, repaymentId }) => ({
        method: 'DELETE',
        url: `/advances/${advanceId}/repayments/${repaymentId}`,
      }),
      invalidatesTags: invalidateOnSuccess('advances'),
    }),
  }),
});

export const {
  useGetAdvanceLedgerQuery,
  useRecordAdvanceMutation,
  useRecordRepaymentMutation,
  useRemoveRepaymentMutation,
  useVoidAdvanceMutation,
} = advancesApi;
