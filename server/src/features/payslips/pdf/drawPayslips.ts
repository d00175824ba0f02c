import { drawText, type PdfDocument } from '../../../pdf';

export function drawPayslips(document: PdfDocument, text: string): void {
  drawText(document.addPage(), text, { x: 40, y: 40, width: 500, size: 18 });
}
