import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { allocateCacheFile } from '../files/cacheDirectory';
import { describeFile } from '../files/describeFile';
import { A4_PAGE_SIZE, openPrintDialog } from '../printer/openPrintDialog';
import type { PdfService } from './PdfService';

export const nativePdf: PdfService = {
  async createFromHtml(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE });

    // The share sheet shows the name on disk, and expo-print names its output with a UUID.
    const namedFile = allocateCacheFile(fileName);
    await new File(uri).move(namedFile);
    return describeFile(namedFile.uri, namedFile.name, 'application/pdf');
  },
  printFile: ({ uri }) => openPrintDialog({ uri }),
};
