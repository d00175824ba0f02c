import { getPayslipFileName, type PayslipState } from '@dinbahi/domain/payslips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useFileActions } from '../../hooks/useFileActions';
import { useMembership } from '../../hooks/useMembership';
import { useAppDispatch } from '../../redux/hooks';
import { downloadFile } from '../../services/downloadFile';

export function PayslipPdfButtons({ payslip }: { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const dispatch = useAppDispatch();
  const request = {
    path: payslip.pdfUrl,
    fileName: getPayslipFileName(payslip.month, payslip.staffName),
    mimeType: 'application/pdf',
  };
  const { printFile, saveFile, shareFile } = useFileActions(() => dispatch(downloadFile(request)));

  return (
    <Columns>
      <Button label={t('common.share')} icon="share" variant="dark" isCompact onPress={shareFile} />
      {role === 'owner' ? (
        <Button label={t('common.print')} icon="print" isCompact onPress={printFile} />
      ) : (
        <Button label={t('payslips.pdf.save')} icon="download" isCompact onPress={saveFile} />
      )}
    </Columns>
  );
}
