import type {
  CreateOutletInput,
  Outlet,
  OutletList,
  UpdateOutletInput,
} from '@dinbahi/domain/outlets';

import { api, invalidateOnSuccess } from './api';
import { upsertById } from './upsertById';

const outletsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOutlets: build.query<OutletList, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/outlets` }),
      providesTags: ['outlets', 'checkpoints'],
    }),
    createOutlet: build.mutation<Outlet, CreateOutletInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({
        method: 'POST',
        url: `/businesses/${businessId}/outlets`,
        data,
      }),
      async onQueryStarted({ businessId }, { dispatch, queryFulfilled }) {
        // The next screen selects the new outlet before the list has been fetched again.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            outletsApi.util.updateQueryData('listOutlets', businessId, ({ outlets }) =>
              upsertById(outlets, result.data),
            ),
          );
        }
      },
      invalidatesTags: invalidateOnSuccess('outlets'),
    }),
    updateOutlet: build.mutation<Outlet, Partial<UpdateOutletInput> & { outletId: string }>({
      query: ({ outletId, ...data }) => ({ method: 'PATCH', url: `/outlets/${outletId}`, data }),
      invalidatesTags: invalidateOnSuccess(
        'outlets',
        'account',
        'staff',
        'attendance',
        'leave',
        'payroll',
      ),
    }),
    deleteOutlet: build.mutation<void, string>({
      query: (outletId) => ({ method: 'DELETE', url: `/outlets/${outletId}` }),
      invalidatesTags: invalidateOnSuccess('outlets'),
    }),
  }),
});

export const {
  useCreateOutletMutation,
  useDeleteOutletMutation,
  useListOutletsQuery,
  useUpdateOutletMutation,
} = outletsApi;
