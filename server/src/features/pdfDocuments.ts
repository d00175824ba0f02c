import type { PdfDocument } from '../pdf';
import { drawPayslips } from './payslips/pdf/drawPayslips';

/** The data of each kind of PDF. It is copied to the PDF worker, so it holds no functions. */
export interface PdfData {
  payslips: string;
}

/** These run in the PDF worker, and add their own pages. */
export const pdfDrawers: {
  [Kind in keyof PdfData]: (document: PdfDocument, data: PdfData[Kind]) => void;
} = {
  payslips: drawPayslips,
};
