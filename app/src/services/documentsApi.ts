import { getUploadTimeoutMs } from '@dinbahi/domain/api';
import type { StaffDocument } from '@dinbahi/domain/documents';

import { api, invalidateOnSuccess } from './api';

interface DocumentUpload {
  staffId: string;
  data: FormData;
  sizeBytes: number;
}

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.query<{ documents: StaffDocument[] }, string>({
      query: (staffId) => ({ url: `/staff/${staffId}/documents` }),
      providesTags: ['documents'],
    }),
    addDocument: build.mutation<StaffDocument, DocumentUpload>({
      query: ({ staffId, data, sizeBytes }) => ({
        method: 'POST',
        url: `/staff/${staffId}/documents`,
        data,
        timeout: getUploadTimeoutMs(sizeBytes),
      }),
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
