import { printAsync, type PrintOptions } from 'expo-print';

import { hasNativeErrorCode } from '../hasNativeErrorCode';

/** In points. expo-print defaults to US Letter. */
export const A4_PAGE_SIZE = { width: 595, height: 842 };

export async function openPrintDialog(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (!hasNativeErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) {
      throw error;
    }
  }
}
