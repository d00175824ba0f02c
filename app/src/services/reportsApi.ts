import {
  getReportFileName,
  type Report,
  type ReportFileFormat,
  type ReportKind,
  type WeeklyReportInput,
  type WeeklyReportSetting,
} from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';
import { MINUTE_MS } from '@dinbahi/domain/time';

import type { LocalFile } from '../device/files/LocalFile';
import type { AppThunk } from '../redux/store';
import { api, invalidateOnSuccess } from './api';
import { downloadFile } from './downloadFile';

const MIME_TYPES: Record<ReportFileFormat, string> = { csv: 'text/csv', pdf: 'application/pdf' };

export interface ReportRequest {
  businessId: string;
  kind: ReportKind;
  /** The period, and `outletId` for one outlet. */
  params: Record<string, string>;
}

function getReportPath({ businessId, kind }: ReportRequest): string {
  return `/businesses/${businessId}/reports/${kind}`;
}

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query<Report, ReportRequest>({
      query: (request) => ({
        url: getReportPath(request),
        params: request.params,
        timeout: MINUTE_MS,
      }),
      // Attendance is left out: each morning's scans would download the whole report again.
      providesTags: ['payroll', 'advances', 'leave', 'outlets', 'staff'],
      // Paging through the months of a large business would otherwise keep them all in memory.
      keepUnusedDataFor: 0,
    }),
    getWeeklyReport: build.query<WeeklyReportSetting, string>({
      query: (businessId) => ({ url: `/businesses/${businessId}/weekly-report` }),
      providesTags: ['account'],
    }),
    setWeeklyReport: build.mutation<
      WeeklyReportSetting,
      WeeklyReportInput & { businessId: string }
    >({
      query: ({ businessId, ...input }) => ({
        method: 'PUT',
        url: `/businesses/${businessId}/weekly-report`,
        data: input,
      }),
      invalidatesTags: invalidateOnSuccess('account'),
    }),
  }),
});

export const { useGetReportQuery, useGetWeeklyReportQuery, useSetWeeklyReportMutation } =
  reportsApi;

/** Downloads the file of `request`. `report` is its response, which names the file. */
export function downloadReport(
  request: ReportRequest,
  report: Report,
  options: { format: ReportFileFormat; language: Language },
): AppThunk<Promise<LocalFile>> {
  const query = new URLSearchParams({ ...request.params, ...options });

  return downloadFile({
    path: `${getReportPath(request)}?${query.toString()}`,
    fileName: getReportFileName(report, options.format),
    mimeType: MIME_TYPES[options.format],
  });
}
