import { A4_PAGE_SIZE, openPrintDialog } from './openPrintDialog';
import type { Printer } from './Printer';

export const nativePrinter: Printer = {
  printHtml: (html) => openPrintDialog({ html, ...A4_PAGE_SIZE }),
};
