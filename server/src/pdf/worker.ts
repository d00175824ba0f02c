import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { type PdfData, DRAW_FUNCTIONS } from '../features/pdfDocuments';

export interface PdfTask<Kind extends keyof PdfData = keyof PdfData> {
  kind: Kind;
  data: PdfData[Kind];
}

/** The entry point of the worker thread that `createPdfRenderer` starts. */
export default function renderPdf<Kind extends keyof PdfData>({
  kind,
  data,
}: PdfTask<Kind>): Promise<Uint8Array> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    info: { Creator: 'Dinbahi' },
  });

  DRAW_FUNCTIONS[kind](document, data);
  document.end();

  return buffer(document);
}
