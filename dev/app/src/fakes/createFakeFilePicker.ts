import type { FilePicker } from '@dinbahi/app/src/device/filePicker/FilePicker';
import type { LocalFile } from '@dinbahi/app/src/device/files/LocalFile';

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of the next pick of any kind. With no file enqueued, a pick is cancelled. */
  enqueueFile(file: LocalFile): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const queuedFiles: LocalFile[] = [];
  const dequeueFile = async (): Promise<LocalFile | null> => queuedFiles.shift() ?? null;

  return {
    pickDocument: dequeueFile,
    pickPhoto: dequeueFile,
    takePhoto: dequeueFile,
    enqueueFile: (file) => void queuedFiles.push(file),
  };
}
