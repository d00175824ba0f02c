import { measureText, type PdfDocument, selectFont } from './measureText';
import { PDF_COLORS } from './pdfColors';
import { reverseArabicWords } from './reverseArabicWords';
import { splitScriptRuns } from './splitScriptRuns';
import { type WrapOptions, wrapText } from './wrapText';

/** Multiples of the font size. Indic vowel signs need room above and below the letters. */
const LINE_HEIGHT_RATIO = 1.5;
const BASELINE_RATIO = 1.08;

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** `x` and `y` are the top left corner. */
interface TextBox extends WrapOptions {
  x: number;
  y: number;
  align?: keyof typeof ALIGNMENT_RATIOS;
}

/** Returns the height that `drawText` would use. */
export function measureTextHeight(
  document: PdfDocument,
  text: string,
  options: WrapOptions,
): number {
  return wrapText(document, text, options).length * options.size * LINE_HEIGHT_RATIO;
}

/** Draws wrapped text in any mix of scripts, and returns its height. It never adds a page. */
export function drawText(document: PdfDocument, text: string, box: TextBox): number {
  const lines = wrapText(document, text, box);
  const lineHeight = box.size * LINE_HEIGHT_RATIO;

  document.fillColor(box.color ?? PDF_COLORS.text);
  lines.forEach((line, index) =>
    drawLine(document, line, { ...box, y: box.y + index * lineHeight }),
  );

  return lines.length * lineHeight;
}

function drawLine(document: PdfDocument, line: string, box: TextBox): void {
  const freeWidth = box.width - measureText(document, line, box);
  const baselineY = box.y + box.size * BASELINE_RATIO;
  let x = box.x + freeWidth * ALIGNMENT_RATIOS[box.align ?? 'left'];

  for (const run of splitScriptRuns(reverseArabicWords(line))) {
    selectFont(document, run.script, box);
    document.text(run.text, x, baselineY, { baseline: 'alphabetic', lineBreak: false });
    x += document.widthOfString(run.text);
  }
}
