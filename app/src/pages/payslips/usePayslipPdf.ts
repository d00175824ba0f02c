import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import type { LocalFile } from '../../device/files/LocalFile';
import { useAppDispatch } from '../../redux/hooks';
import { describeActionError } from '../../services/describeError';
import { downloadFile, type FileRequest } from '../../services/downloadFile';
import { isRequestError } from '../../services/requestError';

type PdfRequest = Omit<FileRequest, 'mimeType'>;
type PdfActions = Record<
  'savePdf' | 'sharePdf' | 'printPdf',
  (request: PdfRequest) => Promise<void>
>;

/** Each action downloads a PDF, hands it to the system, and shows any failure in a toast. */
export function usePayslipPdf(): PdfActions {
  const { t } = useTranslation();
  const { files, pdf } = useDevice();
  const dispatch = useAppDispatch();

  async function downloadPdf(
    request: PdfRequest,
    handleFile: (file: LocalFile) => Promise<void>,
  ): Promise<void> {
    try {
      await handleFile(await dispatch(downloadFile({ ...request, mimeType: 'application/pdf' })));
    } catch (error) {
      const message = isRequestError(error)
        ? describeActionError(t, error)
        : t('payslips.pdf.failed');
      showToast(message, 'error');
    }
  }

  async function saveFile(file: LocalFile): Promise<void> {
    if (await files.save(file)) {
      showToast(t('payslips.pdf.saved'));
    }
  }

  return {
    savePdf: (request) => downloadPdf(request, saveFile),
    sharePdf: (request) => downloadPdf(request, files.share),
    printPdf: (request) => downloadPdf(request, pdf.printFile),
  };
}
