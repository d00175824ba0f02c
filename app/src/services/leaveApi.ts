import type {
  CreateLeaveRequestInput,
  LeaveContext,
  LeaveDecisionInput,
  LeaveRequest,
  LeaveRequestPage,
  LeaveType,
  PendingLeavePage,
  UpdateLeaveTypeInput,
} from '@dinbahi/domain/leave';

import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';

interface PendingLeaveFilter {
  businessId: string;
  outletId?: string;
}

const invalidatesTags = invalidateOnSuccess('leave', 'attendance', 'payroll');

const leaveApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLeaveTypes: build.query<{ leaveTypes: LeaveType[] }, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/leave-types` }),
      providesTags: ['leave'],
    }),
    updateLeaveType: build.mutation<
      LeaveType,
      UpdateLeaveTypeInput & Pick<LeaveType, 'id' | 'businessId'>
    >({
      query: ({ id, businessId, ...data }) => ({
        method: 'PATCH',
        url: `/businesses/${businessId}/leave-types/${id}`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('leave'),
    }),
    getLeaveContext: build.query<LeaveContext, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/leave-context` }),
      providesTags: ['leave', 'staff'],
    }),
    listLeaveHistory: build.infiniteQuery<LeaveRequestPage, string, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: staffId, pageParam }) => ({
        url: `/staff/${staffId}/leave-requests`,
        params: { cursor: pageParam },
      }),
      providesTags: ['leave', 'staff'],
    }),
    listPendingLeave: build.infiniteQuery<PendingLeavePage, PendingLeaveFilter, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { businessId, outletId }, pageParam }) => ({
        url: `/businesses/${businessId}/pending-leave-requests`,
        params: { outletId, cursor: pageParam },
      }),
      providesTags: ['leave', 'staff'],
    }),
    recordLeave: build.mutation<LeaveRequest, CreateLeaveRequestInput>({
      query: (data) => ({ method: 'POST', url: '/leave-requests', data }),
      invalidatesTags,
    }),
    decideLeave: build.mutation<LeaveRequest, LeaveDecisionInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/leave-requests/${id}/decision`, data }),
      invalidatesTags,
    }),
    cancelLeave: build.mutation<LeaveRequest, string>({
      query: (id) => ({ method: 'POST', url: `/leave-requests/${id}/cancel` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useCancelLeaveMutation,
  useDecideLeaveMutation,
  useGetLeaveContextQuery,
  useListLeaveHistoryInfiniteQuery,
  useListLeaveTypesQuery,
  useListPendingLeaveInfiniteQuery,
  useRecordLeaveMutation,
  useUpdateLeaveTypeMutation,
} = leaveApi;
