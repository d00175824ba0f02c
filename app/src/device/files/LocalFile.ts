export interface LocalFile {
  /** Usable as an `Image` source. Do not store it: iOS moves the app's directories on update. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}
