import type { InboxBroadcast, InboxPage } from '@dinbahi/domain/inbox';

import { api, cursorPaging, invalidateOnSuccess, type PageCursor } from './api';

/** The tab's badge fetches a page on every launch, often over metered data. */
const INBOX_PAGE_SIZE = 20;

interface InboxBroadcastKey {
  staffId: string;
  broadcastId: string;
}

const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInbox: build.infiniteQuery<InboxPage, string, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: staffId, pageParam }) => ({
        url: `/staff/${staffId}/inbox`,
        params: { cursor: pageParam, limit: INBOX_PAGE_SIZE },
      }),
      providesTags: ['broadcasts', 'payslips', 'selfies'],
    }),
    getInboxBroadcast: build.query<InboxBroadcast, InboxBroadcastKey>({
      query: ({ staffId, broadcastId }) => ({ url: `/staff/${staffId}/broadcasts/${broadcastId}` }),
      providesTags: ['broadcasts'],
    }),
    markBroadcastRead: build.mutation<void, InboxBroadcastKey>({
      query: ({ staffId, broadcastId }) => ({
        method: 'POST',
        url: `/staff/${staffId}/broadcasts/${broadcastId}/read`,
      }),
      invalidatesTags: invalidateOnSuccess('broadcasts'),
    }),
  }),
});

export const {
  useGetInboxBroadcastQuery,
  useListInboxInfiniteQuery,
  useMarkBroadcastReadMutation,
} = inboxApi;
