import type {
  Broadcast,
  BroadcastPage,
  CreateBroadcastInput,
  ReadStatus,
  RecipientPage,
} from '@dinbahi/domain/broadcasts';

import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';

interface RecipientFilter {
  broadcastId: string;
  status: ReadStatus;
}

const broadcastsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBroadcasts: build.infiniteQuery<BroadcastPage, string, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: businessId, pageParam }) => ({
        url: `/businesses/${businessId}/broadcasts`,
        params: { cursor: pageParam },
      }),
      providesTags: ['broadcasts'],
    }),
    getBroadcast: build.query<Broadcast, string>({
      query: (broadcastId) => ({ url: `/broadcasts/${broadcastId}` }),
      providesTags: ['broadcasts'],
    }),
    listRecipients: build.infiniteQuery<RecipientPage, RecipientFilter, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { broadcastId, status }, pageParam }) => ({
        url: `/broadcasts/${broadcastId}/recipients`,
        params: { status, cursor: pageParam },
      }),
      providesTags: ['broadcasts', 'staff'],
    }),
    sendBroadcast: build.mutation<Broadcast, CreateBroadcastInput & { businessId: string }>({
      query: ({ businessId, ...data }) => ({
        method: 'POST',
        url: `/businesses/${businessId}/broadcasts`,
        data,
      }),
      invalidatesTags: invalidateOnSuccess('broadcasts'),
    }),
  }),
});

export const {
  useGetBroadcastQuery,
  useListBroadcastsInfiniteQuery,
  useListRecipientsInfiniteQuery,
  useSendBroadcastMutation,
} = broadcastsApi;
