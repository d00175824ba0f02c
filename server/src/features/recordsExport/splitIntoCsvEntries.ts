import { Readable } from 'node:stream';

import { createCsvStream, type CsvRow } from '../../csv';
import type { ZipEntry } from './createZipStream';

/** Excel drops every row after number 1,048,576. */
const MAX_ROWS_PER_FILE = 1_000_000;
const MIN_CHUNK_BYTES = 64 * 1024;

interface CsvTable {
  name: string;
  header: CsvRow;
  rows: AsyncIterator<CsvRow>;
}

/** zlib makes a round trip to its thread pool for each chunk, and a CSV stream emits one per row. */
async function* joinChunks(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;

  for await (const chunk of source) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= MIN_CHUNK_BYTES) {
      yield Buffer.concat(chunks.splice(0));
      byteCount = 0;
    }
  }
  yield Buffer.concat(chunks);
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
      openContent: () => Readable.from(joinChunks(createCsvStream(iteratePartRows()))),
    };
  }
}
