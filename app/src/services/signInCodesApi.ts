import type { SharedSignInCode, SignInRequest } from '@dinbahi/domain/auth';

import { api, invalidateOnSuccess } from './api';

const signInCodesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSignInRequests: build.query<{ signInRequests: SignInRequest[] }, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/sign-in-requests` }),
      providesTags: ['signInRequests'],
    }),
    shareSignInCode: build.mutation<SharedSignInCode, string>({
      query: (staffId) => ({ method: 'POST', url: `/staff/${staffId}/sign-in-code` }),
      invalidatesTags: invalidateOnSuccess('signInRequests'),
    }),
  }),
});

export const { useListSignInRequestsQuery, useShareSignInCodeMutation } = signInCodesApi;
