import type { AuditEntryPage } from '@dinbahi/domain/audit';

import { api, cursorPaging, type PageCursor } from './api';

interface AuditFilter {
  businessId: string;
  staffId?: string;
}

const auditApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAuditEntries: build.infiniteQuery<AuditEntryPage, AuditFilter, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { businessId, staffId }, pageParam }) => ({
        url: `/businesses/${businessId}/audit-entries`,
        params: { staffId, cursor: pageParam },
      }),
      // Not `attendance`, which would reload every page on each scan.
      providesTags: ['advances', 'checkpoints', 'documents', 'leave', 'staff'],
    }),
  }),
});

export const { useListAuditEntriesInfiniteQuery } = auditApi;
