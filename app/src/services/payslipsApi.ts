import type {
  FinalPayslip,
  PaymentMethod,
  PayslipPage,
  PayslipState,
  RunPayslipsView,
  RunProgress,
} from '@dinbahi/domain/payslips';

import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';
import { getRunPath, type RunKey } from './payrollApi';

const invalidatesTags = invalidateOnSuccess('payslips');

const payslipsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRunProgress: build.query<RunProgress, RunKey>({
      query: (key) => ({ url: `${getRunPath(key)}/progress` }),
      providesTags: ['payslips', 'staff'],
    }),
    listRunPayslips: build.infiniteQuery<
      PayslipPage,
      RunKey & { view: RunPayslipsView },
      PageCursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { view, ...key }, pageParam }) => ({
        url: `${getRunPath(key)}/payslips`,
        params: { view, cursor: pageParam },
      }),
      providesTags: ['payslips', 'staff'],
    }),
    sendPayslips: build.mutation<RunProgress, RunKey>({
      query: (key) => ({ method: 'POST', url: `${getRunPath(key)}/send` }),
      invalidatesTags,
    }),
    createPaymentBatch: build.mutation<RunProgress, RunKey & { method: PaymentMethod }>({
      query: ({ method, ...key }) => ({
        method: 'POST',
        url: `${getRunPath(key)}/payment-batches`,
        data: { method },
      }),
      invalidatesTags,
    }),
    undoPaymentBatch: build.mutation<RunProgress, RunKey & { batchId: string }>({
      query: ({ batchId, ...key }) => ({
        method: 'DELETE',
        url: `${getRunPath(key)}/payment-batches/${batchId}`,
      }),
      invalidatesTags,
    }),
    listStaffPayslips: build.infiniteQuery<PayslipPage, string, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: staffId, pageParam }) => ({
        url: `/staff/${staffId}/payslips`,
        params: { cursor: pageParam },
      }),
      providesTags: ['payslips'],
    }),
    getPayslip: build.query<FinalPayslip, string>({
      query: (payslipId) => ({ url: `/payslips/${payslipId}` }),
      providesTags: ['payslips', 'staff'],
    }),
    markPayslipRead: build.mutation<void, string>({
      query: (payslipId) => ({ method: 'POST', url: `/payslips/${payslipId}/read` }),
      invalidatesTags,
    }),
    setPayment: build.mutation<PayslipState, { payslipId: string; method: PaymentMethod | null }>({
      query: ({ payslipId, method }) => {
        const url = `/payslips/${payslipId}/payment`;

        return method ? { method: 'PUT', url, data: { method } } : { method: 'DELETE', url };
      },
      invalidatesTags,
    }),
  }),
});

export const {
  useCreatePaymentBatchMutation,
  useGetPayslipQuery,
  useGetRunProgressQuery,
  useListRunPayslipsInfiniteQuery,
  useListStaffPayslipsInfiniteQuery,
  useMarkPayslipReadMutation,
  useSendPayslipsMutation,
  useSetPaymentMutation,
  useUndoPaymentBatchMutation,
} = payslipsApi;
