import { Readable } from 'node:stream';

import { PAISE_PER_RUPEE } from '@dinbahi/domain/money';
import { type Options, stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Pass quantities as numbers. A string that starts with `=`, `+`, `-` or `@` is marked as text. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];
type CsvRows = Iterable<CsvRow> | AsyncIterable<CsvRow>;

/** Compression has a fixed cost for each chunk, which is far more than the cost of one row. */
const ROWS_PER_CHUNK = 200;

const EXCEL_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Spreadsheets that split at these characters would start a new cell, unescaped, inside a name.
  quoted_match: /[;\t]/,
};

/** Streams `rows`, the header among them, as UTF-8. Rows are pulled as the stream is read. */
export function createCsvStream(rows: CsvRows): Readable {
  return Readable.from(iterateChunks(rows), { objectMode: false });
}

async function* iterateChunks(rows: CsvRows): AsyncGenerator<string> {
  // Without the byte order mark, Excel decodes the file in the system's code page.
  yield '\uFEFF';

  const chunk: CsvRow[] = [];
  for await (const row of rows) {
    chunk.push(row);
    if (chunk.length === ROWS_PER_CHUNK) {
      yield stringify(chunk.splice(0), EXCEL_OPTIONS);
    }
  }
  yield stringify(chunk, EXCEL_OPTIONS);
}

/** Converts paise to a cell in rupees that a spreadsheet can sum. */
export function toRupeeCell(amountPaise: number): number {
  return amountPaise / PAISE_PER_RUPEE;
}
