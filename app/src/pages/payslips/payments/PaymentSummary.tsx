import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ProgressLine } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useUndoPaymentBatchMutation } from '../../../services/payslipsApi';
import { AmountCard } from '../../payroll/AmountCard';
import type { RunProps } from '../RunProps';
import { MarkAllPaidButton } from './MarkAllPaidButton';

export function PaymentSummary({ runKey, progress }: RunProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [undoPaymentBatch] = useUndoPaymentBatchMutation();
  const { paidPaise, unpaidPaise, latestPaymentBatchId: batchId } = progress;

  return (
    <AmountCard label={t('payslips.payment.stillUnpaid')} amountPaise={unpaidPaise}>
      <ProgressLine
        label={t('payslips.payment.paid')}
        value={formatRupees(paidPaise)}
        completed={paidPaise}
        total={paidPaise + unpaidPaise}
      />
      {progress.unpaidCount > 0 && <MarkAllPaidButton runKey={runKey} progress={progress} />}
      {batchId !== null && (
        <Button
          label={t('payslips.payment.undoBatch')}
          variant="neutral"
          isCompact
          onPress={() => runAction(() => undoPaymentBatch({ ...runKey, batchId }).unwrap())}
        />
      )}
    </AmountCard>
  );
}
