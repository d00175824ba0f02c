import type { PdfDocument } from '../../../pdf';
import { drawAttendance } from './drawAttendance';
import { drawEmployee, drawLetterhead } from './drawHeader';
import { drawLineTable } from './drawLineTable';
import { drawRates } from './drawRates';
import { drawSummary } from './drawSummary';
import { listPayslipLines } from './listPayslipLines';
import type { PrintablePayslip } from './PrintablePayslip';
import { startPayslipPages } from './startPayslipPages';

/** Each payslip starts on a new page. */
export function drawPayslips(document: PdfDocument, payslips: PrintablePayslip[]): void {
  for (const payslip of payslips) {
    const pages = startPayslipPages(document, payslip);

    drawLetterhead(pages, payslip);
    drawEmployee(pages, payslip);
    drawAttendance(pages, payslip);
    drawRates(pages, payslip.breakdown.rates);
    drawLineTable(pages, listPayslipLines(payslip));
    drawSummary(pages, payslip);
  }
}
