import type { LocalFile } from '../files/LocalFile';

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Opens the system photo picker, which needs no permission. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Opens the system camera. Needs the camera permission. */
  takePhoto(): Promise<LocalFile | null>;
}
