import type {
  SelfieRequest,
  SelfieRequestDetail,
  SelfieRequestPage,
} from '@dinbahi/domain/selfies';

import type { CoreDeviceServices } from '../device/DeviceServices';
import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';

export interface FetchedSelfieRequest extends SelfieRequest {
  /** The server's clock minus the phone's, when the request was fetched. */
  clockOffsetMs: number;
}

const selfiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSelfieRequest: build.query<FetchedSelfieRequest, string>({
      async queryFn(selfieRequestId, { extra }, _options, baseQuery) {
        const { data, error } = await baseQuery({ url: `/selfie-requests/${selfieRequestId}` });
        if (error) {
          return { error };
        }

        const { clock } = (extra as { device: CoreDeviceServices }).device;
        const { serverTime, ...selfieRequest } = data as SelfieRequestDetail;
        const clockOffsetMs = Date.parse(serverTime) - clock.now().getTime();

        return { data: { ...selfieRequest, clockOffsetMs } };
      },
      providesTags: ['selfies'],
    }),
    listSelfieRequests: build.infiniteQuery<SelfieRequestPage, string, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: staffId, pageParam }) => ({
        url: `/staff/${staffId}/selfie-requests`,
        params: { cursor: pageParam },
      }),
      providesTags: ['selfies'],
    }),
    requestSelfie: build.mutation<SelfieRequest, string>({
      query: (staffId) => ({ method: 'POST', url: `/staff/${staffId}/selfie-requests` }),
      invalidatesTags: invalidateOnSuccess('selfies'),
    }),
    markSelfieRequestOpened: build.mutation<unknown, string>({
      query: (selfieRequestId) => ({
        method: 'POST',
        url: `/selfie-requests/${selfieRequestId}/open`,
      }),
    }),
  }),
});

export const {
  useGetSelfieRequestQuery,
  useListSelfieRequestsInfiniteQuery,
  useMarkSelfieRequestOpenedMutation,
  useRequestSelfieMutation,
} = selfiesApi;
