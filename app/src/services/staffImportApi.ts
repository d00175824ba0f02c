import { getUploadTimeoutMs } from '@dinbahi/domain/api';
import type { StaffImportPreview, StaffImportResult } from '@dinbahi/domain/staffImport';

import { api, invalidateOnSuccess } from './api';

export interface ImportUpload {
  outletId: string;
  data: FormData;
  sizeBytes: number;
}

const staffImportApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the file is neither cached nor uploaded again on focus.
    previewStaffImport: build.mutation<StaffImportPreview, ImportUpload>({
      query: ({ outletId, data, sizeBytes }) => ({
        method: 'POST',
        url: `/outlets/${outletId}/staff-imports/preview`,
        data,
        timeout: getUploadTimeoutMs(sizeBytes),
      }),
    }),
    importStaff: build.mutation<StaffImportResult, ImportUpload>({
      query: ({ outletId, data, sizeBytes }) => ({
        method: 'POST',
        url: `/outlets/${outletId}/staff-imports`,
        data,
        timeout: getUploadTimeoutMs(sizeBytes),
      }),
      invalidatesTags: invalidateOnSuccess('staff', 'attendance', 'payroll', 'outlets'),
    }),
  }),
});

export const { useImportStaffMutation, usePreviewStaffImportMutation } = staffImportApi;
