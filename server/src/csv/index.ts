import { pipeline, Readable } from 'node:stream';

import { PAISE_PER_RUPEE } from '@dinbahi/domain/money';
import { type Options, stringify } from 'csv-stringify';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Pass quantities as numbers. A string that starts with `=`, `+`, `-` or `@` is marked as text. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

const EXCEL_OPTIONS: Options = {
  // Without the byte order mark, Excel decodes the file in the system's code page.
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Spreadsheets that split at these characters would start a new cell, unescaped, inside a name.
  quoted_match: /[;\t]/,
};

/** Streams `rows`, the header among them, as UTF-8. Rows are pulled as the stream is read. */
export function createCsvStream(rows: Iterable<CsvRow> | AsyncIterable<CsvRow>): Readable {
  // An error in `rows` destroys the returned stream, so its reader handles it.
  return pipeline(Readable.from(rows), stringify(EXCEL_OPTIONS), () => undefined);
}

/** Converts paise to a cell in rupees that a spreadsheet can sum. */
export function toRupeeCell(amountPaise: number): number {
  return amountPaise / PAISE_PER_RUPEE;
}
