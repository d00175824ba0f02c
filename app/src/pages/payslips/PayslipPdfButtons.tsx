import { getPayslipFileName, type PayslipState } from '@dinbahi/domain/payslips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { usePayslipPdf } from './usePayslipPdf';

export function PayslipPdfButtons({ payslip }: { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const { savePdf, sharePdf, printPdf } = usePayslipPdf();
  const request = {
    path: `/payslips/${payslip.id}/pdf`,
    fileName: getPayslipFileName(payslip.month, payslip.staffName),
  };

  return (
    <Columns>
      {role === 'owner' ? (
        <Button
          label={t('common.print')}
          icon="print"
          isCompact
          onPress={() => printPdf(request)}
        />
      ) : (
        <Button
          label={t('payslips.pdf.save')}
          icon="download"
          isCompact
          onPress={() => savePdf(request)}
        />
      )}
      <Button
        label={t('common.share')}
        icon="share"
        variant="dark"
        isCompact
        onPress={() => sharePdf(request)}
      />
    </Columns>
  );
}
