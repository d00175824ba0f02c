import type {
  CreateStaffInput,
  DeactivateStaffInput,
  ReactivateStaffInput,
  SetOwnScheduleInput,
  SetPayTermsInput,
  SetRoleInput,
  Staff,
  StaffDetail,
  StaffFilter,
  StaffPage,
  TransferStaffInput,
  UpdateStaffInput,
} from '@dinbahi/domain/staff';

import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';

type WithStaffId<Input> = Input & { staffId: string };

const invalidatesTags = invalidateOnSuccess(
  'staff',
  'attendance',
  'payroll',
  'outlets',
  'signInRequests',
);

const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStaff: build.infiniteQuery<StaffPage, StaffFilter & { businessId: string }, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { businessId, ...filter }, pageParam: cursor }) => ({
        url: `/businesses/${businessId}/staff`,
        params: { ...filter, cursor },
      }),
      providesTags: ['staff'],
    }),
    getStaff: build.query<StaffDetail, string>({
      query: (staffId) => ({ url: `/staff/${staffId}` }),
      providesTags: ['staff'],
    }),
    createStaff: build.mutation<Staff, CreateStaffInput & { outletId: string }>({
      query: ({ outletId, ...data }) => ({
        method: 'POST',
        url: `/outlets/${outletId}/staff`,
        data,
      }),
      invalidatesTags,
    }),
    updateStaff: build.mutation<StaffDetail, WithStaffId<UpdateStaffInput>>({
      query: ({ staffId, ...data }) => ({ method: 'PATCH', url: `/staff/${staffId}`, data }),
      invalidatesTags,
    }),
    setPayTerms: build.mutation<StaffDetail, WithStaffId<SetPayTermsInput>>({
      query: ({ staffId, ...data }) => ({
        method: 'PUT',
        url: `/staff/${staffId}/pay-terms`,
        data,
      }),
      invalidatesTags,
    }),
    setOwnSchedule: build.mutation<StaffDetail, WithStaffId<SetOwnScheduleInput>>({
      query: ({ staffId, ...data }) => ({ method: 'PUT', url: `/staff/${staffId}/schedule`, data }),
      invalidatesTags,
    }),
    setRole: build.mutation<StaffDetail, WithStaffId<SetRoleInput>>({
      query: ({ staffId, ...data }) => ({ method: 'PUT', url: `/staff/${staffId}/role`, data }),
      invalidatesTags,
    }),
    transferStaff: build.mutation<StaffDetail, WithStaffId<TransferStaffInput>>({
      query: ({ staffId, ...data }) => ({
        method: 'POST',
        url: `/staff/${staffId}/transfer`,
        data,
      }),
      invalidatesTags,
    }),
    deactivateStaff: build.mutation<StaffDetail, WithStaffId<DeactivateStaffInput>>({
      query: ({ staffId, ...data }) => ({
        method: 'POST',
        url: `/staff/${staffId}/deactivate`,
        data,
      }),
      invalidatesTags,
    }),
    reactivateStaff: build.mutation<StaffDetail, WithStaffId<ReactivateStaffInput>>({
      query: ({ staffId, ...data }) => ({
        method: 'POST',
        url: `/staff/${staffId}/reactivate`,
        data,
      }),
      invalidatesTags,
    }),
    resetAccess: build.mutation<StaffDetail, string>({
      query: (staffId) => ({ method: 'POST', url: `/staff/${staffId}/reset-access` }),
      invalidatesTags,
    }),
    reissueInvite: build.mutation<StaffDetail, string>({
      query: (staffId) => ({ method: 'POST', url: `/staff/${staffId}/invite` }),
      invalidatesTags: invalidateOnSuccess('staff'),
    }),
  }),
});

export const {
  useCreateStaffMutation,
  useDeactivateStaffMutation,
  useGetStaffQuery,
  useListStaffInfiniteQuery,
  useReactivateStaffMutation,
  useReissueInviteMutation,
  useResetAccessMutation,
  useSetOwnScheduleMutation,
  useSetPayTermsMutation,
  useSetRoleMutation,
  useTransferStaffMutation,
  useUpdateStaffMutation,
} = staffApi;
