import { PDF_COLORS, type PdfDocument, type TextStyle } from '../../../pdf';

/** Lengths are in points on an A4 page of 595 × 842. */
export const CONTENT = { x: 42, width: 511 };
export const CONTENT_TOP = 38;
export const CONTENT_BOTTOM = 788;
export const PADDING = 12;
export const SECTION_GAP = 14;

/** The content area inside a filled panel. */
export const INSET = { x: CONTENT.x + PADDING, width: CONTENT.width - 2 * PADDING };

export const STYLES = {
  title: { size: 17, isBold: true },
  heading: { size: 13, isBold: true },
  strong: { size: 10, isBold: true },
  body: { size: 10 },
  section: { size: 9, isBold: true, color: PDF_COLORS.primary },
  caption: { size: 8.5, color: PDF_COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

export function drawRule(document: PdfDocument, y: number, { x, width } = CONTENT): void {
  document
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(PDF_COLORS.rule);
}

export function drawPanel(document: PdfDocument, y: number, height: number, color: string): void {
  document.roundedRect(CONTENT.x, y, CONTENT.width, height, 6).fill(color);
}
