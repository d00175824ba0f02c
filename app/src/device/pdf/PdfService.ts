import type { LocalFile } from '../files/LocalFile';

export interface PdfService {
  /** Renders `html` to an A4 PDF named `fileName` in the cache directory. */
  createFromHtml(html: string, fileName: string): Promise<LocalFile>;
  /** Opens the system print dialog. Cancelling the dialog is not an error. */
  printFile(file: LocalFile): Promise<void>;
}
