import type { StaffDocument } from '@dinbahi/domain/documents';

import { api, invalidateOnSuccess } from './api';

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.query<{ documents: StaffDocument[] }, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/documents` }),
      providesTags: ['documents'],
    }),
    addDocument: build.mutation<StaffDocument, { staffId: string; data: FormData }>({
      query: ({ staffId, data }) => ({ method: 'POST', url: `/staff/${staffId}/documents`, data }),
      invalidatesTags: invalidateOnSuccess('documents'),
    }),
    deleteDocument: build.mutation<void, StaffDocument>({
      query: ({ staffId, id }) => ({ method: 'DELETE', url: `/staff/${staffId}/documents/${id}` }),
      invalidatesTags: invalidateOnSuccess('documents'),
    }),
  }),
});

export const { useAddDocumentMutation, useDeleteDocumentMutation, useListDocumentsQuery } =
  documentsApi;
