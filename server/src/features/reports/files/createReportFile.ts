import { getReportFileName, type ReportFileFormat } from '@dinbahi/domain/reports';

import type { ServerContext } from '../../../context';
import { CSV_CONTENT_TYPE } from '../../../csv';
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

  const content = await pdfRenderer.render('report', { report, language });

  return { fileName, mimeType: 'application/pdf', content };
}
