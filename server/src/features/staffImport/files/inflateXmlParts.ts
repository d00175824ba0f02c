import { Unzip, UnzipInflate } from 'fflate';

import { ApiError } from '../../../http/ApiError';

/** 5,000 rows of 50 columns are about 10 MB of XML. */
const MAX_INFLATED_BYTES = 16 * 1024 * 1024;

/** DEFLATE expands at most 1,032 times, so one chunk adds at most about 4 MB. */
const CHUNK_BYTES = 4096;

const XML_PART_NAME = /\.xml(\.rels)?$/;

/** Returns a ZIP archive's XML files by path. It counts real bytes, as declared sizes can be false. */
export function inflateXmlParts(archive: Buffer): Map<string, string> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let inflatedBytes = 0;

  const unzip = new Unzip((entry) => {
    if (!XML_PART_NAME.test(entry.name)) return;

    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      const message = `Workbook inflates past maxBytes=${MAX_INFLATED_BYTES}`;
      throw new ApiError(413, 'import_sheet_too_large', message);
    }
  }

  return new Map(
    Array.from(chunksByPath, ([path, chunks]) => [path, Buffer.concat(chunks).toString()]),
  );
}
