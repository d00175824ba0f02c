import { formatRupees } from '@dinbahi/domain/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useCreatePaymentBatchMutation } from '../../../services/payslipsApi';
import type { RunProps } from '../RunProps';
import { listPaymentOptions } from './describePayment';

export function MarkAllPaidButton({ runKey, progress }: RunProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const [createPaymentBatch, { isLoading }] = useCreatePaymentBatchMutation();
  const staffCount = t('common.staffCount', { count: progress.unpaidCount });

  return (
    <>
      <Button
        label={t('payslips.payment.markAllPaid')}
        icon="cash"
        isLoading={isLoading}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isOpen={isChoosing}
        title={t('payslips.payment.question')}
        subtitle={`${staffCount} · ${formatRupees(progress.unpaidPaise)}`}
        options={listPaymentOptions(t)}
        value={undefined}
        onChange={(method) => runAction(() => createPaymentBatch({ ...runKey, method }).unwrap())}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
