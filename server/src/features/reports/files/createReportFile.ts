import {
  getReportFileName,
  MAX_PDF_ROW_COUNT,
  type ReportFileFormat,
} from '@dinbahi/domain/reports';

import type { ServerContext } from '../../../context';
import { CSV_CONTENT_TYPE } from '../../../csv';
import { ApiError } from '../../../http/ApiError';
import type { FileResponse } from '../../../http/sendFile';
import { createReportCsv } from './createReportCsv';
import type { ReportDocument } from './drawReport';

export async function createReportFile(
  { pdfRenderer }: ServerContext,
  { report, language }: ReportDocument,
  format: ReportFileFormat,
): Promise<FileResponse> {
  const fileName = getReportFileName(report, format);
  if (format === 'csv') {
    return { fileName, mimeType: CSV_CONTENT_TYPE, content: createReportCsv(report, language) };
  }
  if (report.rows.length > MAX_PDF_ROW_COUNT) {
    const message = `rowCount=${report.rows.length} exceeds the PDF limit of ${MAX_PDF_ROW_COUNT}`;
    throw new ApiError(400, 'report_too_long_for_pdf', message);
  }

  const content = await pdfRenderer.render('report', { report, language });

  return { fileName, mimeType: 'application/pdf', content };
}
