import { getPayslipFileName, PAYSLIPS_PER_PDF } from '@dinbahi/domain/payslips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Row } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppDispatch } from '../../redux/hooks';
import { downloadFile } from '../../services/downloadFile';
import { getRunPath } from '../../services/payrollApi';
import type { RunProps } from './RunProps';

export function PrintAllRow({
  runKey,
  progress: { payslipCount },
  outletName,
}: RunProps & { outletName: string }): ReactElement {
  const { t } = useTranslation();
  const { pdf } = useDevice();
  const dispatch = useAppDispatch();
  const runAction = useApiAction();
  const [isChoosingPart, setIsChoosingPart] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  const [lastPart, setLastPart] = useState<number>();

  const parts = Array.from({ length: Math.ceil(payslipCount / PAYSLIPS_PER_PDF) }, (_, index) => ({
    value: index + 1,
    icon: 'print' as const,
    label: t('payslips.pdf.part', {
      first: index * PAYSLIPS_PER_PDF + 1,
      last: Math.min((index + 1) * PAYSLIPS_PER_PDF, payslipCount),
    }),
  }));

  async function printPart(part: number): Promise<void> {
    const request = {
      path: `${getRunPath(runKey)}/pdf?part=${part}`,
      fileName: getPayslipFileName(runKey.month, outletName),
      mimeType: 'application/pdf',
    };

    setLastPart(part);
    setIsPrinting(true);
    await runAction(async () => pdf.printFile(await dispatch(downloadFile(request))));
    setIsPrinting(false);
  }

  return (
    <>
      <Row
        icon="print"
        title={t('payslips.pdf.printAll')}
        detail={isPrinting ? t('common.loading') : undefined}
        onPress={() => (parts.length > 1 ? setIsChoosingPart(true) : printPart(1))}
      />
      <OptionSheet
        isOpen={isChoosingPart}
        title={t('payslips.pdf.printAll')}
        options={parts}
        value={lastPart}
        onChange={printPart}
        onClose={() => setIsChoosingPart(false)}
      />
    </>
  );
}
