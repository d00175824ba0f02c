import { sumBy } from '@dinbahi/domain/collections';

import { loadFont } from './loadFont';
import { type Script, splitScriptRuns } from './splitScriptRuns';

export type PdfDocument = PDFKit.PDFDocument;

export interface TextStyle {
  /** In points, like every length in a PDF. */
  size: number;
  isBold?: boolean;
  color?: string;
}

export function selectFont(document: PdfDocument, script: Script, style: TextStyle): PdfDocument {
  // pdfkit accepts a parsed fontkit font, which its type declarations omit.
  const font = loadFont(script, style.isBold ?? false) as unknown as PDFKit.Mixins.PDFFontSource;

  return document.font(font, style.size);
}

/** Returns the width of `text` on one line. */
export function measureText(document: PdfDocument, text: string, style: TextStyle): number {
  return sumBy(splitScriptRuns(text), (run) =>
    selectFont(document, run.script, style).widthOfString(run.text),
  );
}
