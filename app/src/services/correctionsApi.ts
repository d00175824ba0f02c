import type { CalendarDay } from '@dinbahi/domain/attendance';
import type {
  CorrectDayInput,
  CorrectionDecisionInput,
  CorrectionRequest,
  CorrectionRequestList,
  CreateCorrectionRequestInput,
  DayRegister,
  MarkDayInput,
  MarkRangeInput,
  OutletReviews,
  ReviewFilterInput,
} from '@dinbahi/domain/corrections';
import type { DateRange, LocalDate } from '@dinbahi/domain/time';

import { api, invalidateOnSuccess } from './api';

interface DayKey {
  staffId: string;
  date: LocalDate;
}

const invalidatesTags = invalidateOnSuccess('attendance');

function getDayPath({ staffId, date }: DayKey): string {
  return `/staff/${staffId}/attendance/${date}`;
}

const correctionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    correctDay: build.mutation<CalendarDay, DayKey & { input: CorrectDayInput }>({
      query: (day) => ({ method: 'PUT', url: `${getDayPath(day)}/correction`, data: day.input }),
      invalidatesTags,
    }),
    removeCorrection: build.mutation<void, DayKey>({
      query: (day) => ({ method: 'DELETE', url: `${getDayPath(day)}/correction` }),
      invalidatesTags,
    }),
    listReviews: build.query<OutletReviews, ReviewFilterInput & { outletId: string }>({
      query: ({ outletId, ...params }) => ({ url: `/outlets/${outletId}/reviews`, params }),
      providesTags: ['attendance', 'leave', 'staff'],
    }),
    dismissReview: build.mutation<void, DayKey>({
      query: (day) => ({ method: 'POST', url: `${getDayPath(day)}/dismiss-review` }),
      invalidatesTags,
    }),
    getDayRegister: build.query<DayRegister, { outletId: string; date: LocalDate }>({
      query: ({ outletId, date }) => ({ url: `/outlets/${outletId}/attendance/${date}` }),
      providesTags: ['attendance', 'staff'],
    }),
    markDay: build.mutation<void, Omit<MarkDayInput, 'reason'> & { outletId: string }>({
      query: ({ outletId, ...data }) => ({
        method: 'POST',
        url: `/outlets/${outletId}/attendance-marks`,
        data,
      }),
      invalidatesTags,
    }),
    markRange: build.mutation<{ dayCount: number }, MarkRangeInput & { staffId: string }>({
      query: ({ staffId, ...data }) => ({
        method: 'POST',
        url: `/staff/${staffId}/attendance-marks`,
        data,
      }),
      invalidatesTags,
    }),
    listCorrectionRequests: build.query<CorrectionRequestList, DateRange & { staffId: string }>({
      query: ({ staffId, ...params }) => ({ url: `/staff/${staffId}/correction-requests`, params }),
      providesTags: ['attendance'],
    }),
    requestCorrection: build.mutation<CorrectionRequest, CreateCorrectionRequestInput>({
      query: (data) => ({ method: 'POST', url: '/correction-requests', data }),
      invalidatesTags,
    }),
    decideCorrection: build.mutation<CorrectionRequest, CorrectionDecisionInput & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/correction-requests/${id}/decision`,
        data,
      }),
      invalidatesTags,
    }),
  }),
});

export const {
  useCorrectDayMutation,
  useDecideCorrectionMutation,
  useDismissReviewMutation,
  useGetDayRegisterQuery,
  useListCorrectionRequestsQuery,
  useListReviewsQuery,
  useMarkDayMutation,
  useMarkRangeMutation,
  useRemoveCorrectionMutation,
  useRequestCorrectionMutation,
} = correctionsApi;
