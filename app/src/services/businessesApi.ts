import type {
  BusinessSettings,
  DeleteBusinessInput,
  UpdateBusinessInput,
} from '@dinbahi/domain/businesses';

import { api, invalidateOnSuccess } from './api';

const businessesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBusinessSettings: build.query<BusinessSettings, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}` }),
      providesTags: ['payroll'],
    }),
    updateBusiness: build.mutation<BusinessSettings, UpdateBusinessInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({
        method: 'PATCH',
        url: `/businesses/${businessId}`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('account', 'payroll'),
    }),
    deleteBusiness: build.mutation<void, DeleteBusinessInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({
        method: 'DELETE',
        url: `/businesses/${businessId}`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('account'),
    }),
  }),
});

export const { useDeleteBusinessMutation, useGetBusinessSettingsQuery, useUpdateBusinessMutation } =
  businessesApi;
