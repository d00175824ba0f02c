import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  shouldCompress: boolean;
  /** Must load the content itself: yazl keeps this function and its closure until the archive ends. */
  openContent(): Readable;
}

/** Streams an archive. It requests each entry only after the previous one has been read to its end. */
export function createZipStream(entries: AsyncIterable<ZipEntry>, modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;

  function writeEntry({ path, shouldCompress, openContent }: ZipEntry): Promise<void> {
    return new Promise((resolve) => {
      zipFile.addReadStreamLazy(
        path,
        { compress: shouldCompress, mtime: modifiedAt },
        (callback) => {
          const content = openContent();
          resolve(finished(content));
          callback(null, content);
        },
      );
    });
  }

  async function writeEntries(): Promise<void> {
    for await (const entry of entries) {
      await writeEntry(entry);
    }
    zipFile.end();
  }

  writeEntries().catch((error: Error) => output.destroy(error));
  return output;
}
