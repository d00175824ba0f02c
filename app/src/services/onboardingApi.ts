import type { Business, CreateBusinessInput } from '@dinbahi/domain/businesses';
import type { AcceptInviteInput, Staff } from '@dinbahi/domain/staff';

import { api } from './api';

const onboardingApi = api.injectEndpoints({
  endpoints: (build) => ({
    createBusiness: build.mutation<Business, CreateBusinessInput>({
      query: (data) => ({ method: 'POST', url: '/businesses', data }),
    }),
    acceptInvite: build.mutation<Staff, AcceptInviteInput>({
      query: (data) => ({ method: 'POST', url: '/invites/accept', data }),
    }),
  }),
});

export const { useAcceptInviteMutation, useCreateBusinessMutation } = onboardingApi;
