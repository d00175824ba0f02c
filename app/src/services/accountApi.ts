import type {
  Account,
  DeleteAccountWithCodeInput,
  RequestCodeInput,
  SignInResult,
  UpdateProfileInput,
  VerifyCodeInput,
} from '@dinbahi/domain/auth';

import { api, invalidateOnSuccess } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<void, RequestCodeInput>({
      query: (data) => ({ method: 'POST', url: '/auth/request', data }),
    }),
    verifySignInCode: build.mutation<SignInResult, VerifyCodeInput>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    deleteAccountWithCode: build.mutation<void, DeleteAccountWithCodeInput>({
      query: (data) => ({ method: 'POST', url: '/auth/delete-account', data }),
    }),
    revokeOtherSessions: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out-others' }),
    }),
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['account'],
    }),
    updateProfile: build.mutation<unknown, UpdateProfileInput>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: invalidateOnSuccess('account'),
    }),
  }),
});

export const {
  useDeleteAccountWithCodeMutation,
  useGetAccountQuery,
  useRequestSignInCodeMutation,
  useRevokeOtherSessionsMutation,
  useUpdateProfileMutation,
  useVerifySignInCodeMutation,
} = accountApi;
