import { createCsvStream, type CsvRow } from '../../csv';
import type { ZipEntry } from './createZipStream';

/** Excel drops every row after number 1,048,576. */
const MAX_ROWS_PER_FILE = 1_000_000;

interface CsvTable {
  name: string;
  header: CsvRow;
  rows: AsyncIterator<CsvRow>;
}

/** Yields `<name>.csv`, then `<name>-2.csv` and so on while rows remain. Each has the header. */
export async function* splitIntoCsvEntries(
  { name, header, rows }: CsvTable,
  maxRowCount = MAX_ROWS_PER_FILE,
): AsyncGenerator<ZipEntry> {
  let nextRow = await rows.next();

  async function* iteratePartRows(): AsyncGenerator<CsvRow> {
    yield header;
    for (let rowCount = 0; rowCount < maxRowCount && !nextRow.done; rowCount += 1) {
      yield nextRow.value;
      nextRow = await rows.next();
    }
  }

  for (let partNumber = 1; partNumber === 1 || !nextRow.done; partNumber += 1) {
    yield {
      path: partNumber === 1 ? `${name}.csv` : `${name}-${partNumber}.csv`,
      shouldCompress: true,
      openContent: () => createCsvStream(iteratePartRows()),
    };
  }
}
