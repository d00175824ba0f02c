export interface SheetRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
  hasUnbalancedQuotes?: boolean;
}

export interface Sheet {
  name: string;
  /** Null for a sheet of a workbook. */
  delimiter: string | null;
  /** Only the rows with any text. */
  rows: SheetRow[];
}

// Zero-width spaces and direction marks, which come with text copied from a chat or a contact.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]+/g;

// Exports keep a value as text by writing `="0123"` or `'+91…`.
const TEXT_MARKER = /^="(.*)"$|^'([-+=@\d].*)$/;

const MAX_EXCERPT_LENGTH = 60;

export function normaliseCell(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_ASCII, (characters) => characters.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TEXT_MARKER, '$1$2')
    .normalize('NFC');
}

/** Bounds the text that a response repeats from the file. */
export function toExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}
