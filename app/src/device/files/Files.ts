import type { LocalFile } from './LocalFile';

export interface DownloadRequest {
  url: string;
  /** Sent as a Bearer token. */
  token: string;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /**
   * Downloads into the cache directory. Rejects with `DownloadError` when the server refuses,
   * and with another error when it is unreachable.
   */
  download(request: DownloadRequest): Promise<LocalFile>;
  /** Deletes downloaded, generated, picked and captured files, so that the next user gets none. */
  clearCache(): Promise<void>;
  /** Deletes a file that the camera or `Images` wrote. Does nothing when it does not exist. */
  deleteTemporaryFile(file: LocalFile): Promise<void>;
  /** Copies a JPEG to storage that the system never clears. */
  persistPhoto(photoId: string, photo: LocalFile): Promise<void>;
  getPersistedPhoto(photoId: string): LocalFile | null;
  /** Does nothing when the photo does not exist. */
  deletePersistedPhoto(photoId: string): Promise<void>;
  /** Opens the system share sheet. */
  share(file: LocalFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. Resolves to false when they cancel. */
  save(file: LocalFile): Promise<boolean>;
  /** Adds `file` as a multipart part. React Native percent-encodes the file name. */
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): void;
}
