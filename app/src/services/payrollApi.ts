import type {
  CreateAdjustmentInput,
  Earnings,
  FinalisePayrollInput,
  PayrollMonths,
  PayrollRunSummary,
  PayslipDetail,
} from '@dinbahi/domain/payroll';
import type { ChangeTopic } from '@dinbahi/domain/realtime';
import { MINUTE_MS, type Month } from '@dinbahi/domain/time';

import { api, invalidateOnSuccess } from './api';

/** Attendance is left out: each morning's scans would recompute the whole outlet's draft. */
const DRAFT_TOPICS: ChangeTopic[] = ['payroll', 'advances', 'leave', 'outlets', 'staff'];

const FINALISE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface RunKey {
  outletId: string;
  month: Month;
}

export interface PayslipKey {
  staffId: string;
  month: Month;
}

type PayslipOverride = PayslipKey & { amountPaise: number | null };

export function getRunPath({ outletId, month }: RunKey): string {
  return `/outlets/${outletId}/payroll-runs/${month}`;
}

function getPayslipPath({ staffId, month }: PayslipKey): string {
  return `/staff/${staffId}/payroll/${month}`;
}

const payrollApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPayrollMonths: build.query<PayrollMonths, string>({
      query: (outletId) => ({ url: `/outlets/${outletId}/payroll-months` }),
      providesTags: ['payroll', 'payslips'],
    }),
    getPayrollRun: build.query<PayrollRunSummary, RunKey & { includeRemainingDays: boolean }>({
      query: ({ includeRemainingDays, ...key }) => ({
        url: getRunPath(key),
        params: { includeRemainingDays },
      }),
      providesTags: DRAFT_TOPICS,
    }),
    finalisePayrollRun: build.mutation<PayrollRunSummary, RunKey & { input: FinalisePayrollInput }>(
      {
        query: ({ input, ...key }) => ({
          method: 'POST',
          url: `${getRunPath(key)}/finalise`,
          data: input,
          timeout: FINALISE_TIMEOUT_MS,
        }),
        // A refusal also invalidates, because it means that the draft on screen is out of date.
        invalidatesTags: ['payroll', 'advances'],
      },
    ),
    getPayslipDetail: build.query<PayslipDetail, PayslipKey>({
      query: (key) => ({ url: getPayslipPath(key) }),
      providesTags: DRAFT_TOPICS,
    }),
    addAdjustment: build.mutation<PayslipDetail, PayslipKey & { input: CreateAdjustmentInput }>({
      query: ({ input, ...key }) => ({
        method: 'POST',
        url: `${getPayslipPath(key)}/adjustments`,
        data: input,
      }),
      invalidatesTags: invalidateOnSuccess('payroll'),
    }),
    removeAdjustment: build.mutation<PayslipDetail, PayslipKey & { adjustmentId: string }>({
      query: ({ adjustmentId, ...key }) => ({
        method: 'DELETE',
        url: `${getPayslipPath(key)}/adjustments/${adjustmentId}`,
      }),
      invalidatesTags: invalidateOnSuccess('payroll'),
    }),
    setAdvanceRecovery: build.mutation<PayslipDetail, PayslipOverride>({
      query: ({ amountPaise, ...key }) => ({
        method: 'PUT',
        url: `${getPayslipPath(key)}/advance-recovery`,
        data: { amountPaise },
      }),
      invalidatesTags: invalidateOnSuccess('payroll'),
    }),
    setDismissedDifference: build.mutation<PayslipDetail, PayslipOverride>({
      query: ({ amountPaise, ...key }) => ({
        method: 'PUT',
        url: `${getPayslipPath(key)}/dismissed-difference`,
        data: { amountPaise },
      }),
      invalidatesTags: invalidateOnSuccess('payroll'),
    }),
    getEarnings: build.query<Earnings, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/earnings` }),
      providesTags: ['attendance', 'leave', 'outlets', 'staff'],
    }),
  }),
});

export const {
  useAddAdjustmentMutation,
  useFinalisePayrollRunMutation,
  useGetEarningsQuery,
  useGetPayrollMonthsQuery,
  useGetPayrollRunQuery,
  useGetPayslipDetailQuery,
  useRemoveAdjustmentMutation,
  useSetAdvanceRecoveryMutation,
  useSetDismissedDifferenceMutation,
} = payrollApi;
