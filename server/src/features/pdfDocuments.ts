import type { PdfDocument } from '../pdf';
import { drawPayslips } from './payslips/pdf/drawPayslips';
import type { PrintablePayslip } from './payslips/pdf/PrintablePayslip';
import { drawReport, type ReportDocument } from './reports/files/drawReport';

/** The data of each kind of PDF. It is copied to the PDF worker, so it holds no functions. */
export interface PdfData {
  payslips: PrintablePayslip[];
  report: ReportDocument;
}

/** These run in the PDF worker, and add their own pages. */
export const DRAW_FUNCTIONS: {
  [Kind in keyof PdfData]: (document: PdfDocument, data: PdfData[Kind]) => void;
} = {
  payslips: drawPayslips,
  report: drawReport,
};
