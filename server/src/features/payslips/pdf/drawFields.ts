import { drawText, type PdfDocument } from '../../../pdf';
import { formatLabel, type Label } from './labels';
import { INSET, STYLES } from './layout';

export const FIELD_HEIGHT = 28;

interface Field {
  label: Label;
  /** Must fit on one line. */
  value: string;
  width: number;
}

/** Draws `fields` side by side, each value below its label. */
export function drawFields(document: PdfDocument, y: number, fields: Field[]): void {
  let { x } = INSET;

  for (const { label, value, width } of fields) {
    const labelHeight = drawText(document, formatLabel(label), { ...STYLES.caption, x, y, width });
    drawText(document, value, { ...STYLES.strong, x, y: y + labelHeight, width });
    x += width;
  }
}
