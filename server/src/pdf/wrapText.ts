import { measureText, type PdfDocument, type TextStyle } from './measureText';
import { removeUnprintableCharacters } from './removeUnprintableCharacters';

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export interface WrapOptions extends TextStyle {
  width: number;
  /** Longer text is truncated with an ellipsis. The default is no limit. */
  maxLineCount?: number;
}

type FitTest = (line: string) => boolean;

/** Breaks `text` at whitespace, and between graphemes in a word that is wider than `width`. */
export function wrapText(document: PdfDocument, text: string, options: WrapOptions): string[] {
  const { width, maxLineCount = Infinity } = options;
  const fitsWidth: FitTest = (line) => measureText(document, line, options) <= width;

  const words = removeUnprintableCharacters(text)
    .split(/\s+/)
    .filter(Boolean)
    .flatMap((word) => (fitsWidth(word) ? word : fillLines(splitGraphemes(word), '', fitsWidth)));
  const lines = fillLines(words, ' ', fitsWidth);
  if (lines.length <= maxLineCount) {
    return lines;
  }

  const remainder = splitGraphemes(lines.slice(maxLineCount - 1, maxLineCount + 1).join(' '));
  const [lastLine = ''] = fillLines(remainder, '', (line) => fitsWidth(`${line}…`));

  return [...lines.slice(0, maxLineCount - 1), `${lastLine.trimEnd()}…`];
}

function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function fillLines(parts: string[], separator: string, fitsWidth: FitTest): string[] {
  const lines: string[] = [];

  for (const part of parts) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && fitsWidth(lastLine + separator + part)) {
      lines[lines.length - 1] = lastLine + separator + part;
    } else {
      lines.push(part);
    }
  }

  return lines;
}
