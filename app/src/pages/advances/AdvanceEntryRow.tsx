import type { AdvanceEntry } from '@dinbahi/domain/advances';
import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatDateWithYear, formatMonth } from '../../i18n';
import { useRemoveRepaymentMutation } from '../../services/advancesApi';

interface AdvanceEntryRowProps {
  advanceId: string;
  entry: AdvanceEntry;
  canEdit: boolean;
}

export function AdvanceEntryRow({ advanceId, entry, canEdit }: AdvanceEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const runIfConfirmed = useConfirmedAction();
  const [removeRepayment] = useRemoveRepaymentMutation();
  const isRemovable = canEdit && entry.kind === 'repayment';
  const date = entry.month ? formatMonth(t, entry.month) : formatDateWithYear(t, entry.date);

  async function removeIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      title: t('advances.repay.removeTitle'),
      message: t('advances.repay.removeMessage', { amount: formatRupees(entry.amountPaise) }),
      confirmLabel: t('advances.repay.remove'),
      isDestructive: true,
      action: () => removeRepayment({ advanceId, repaymentId: entry.id }).unwrap(),
    });
  }

  return (
    <Row
      icon={entry.kind === 'recovery' ? 'payslip' : 'repayment'}
      tone="success"
      title={t(`advances.${entry.kind}`)}
      detail={isRemovable ? `${date} · ${t('advances.repay.removeHint')}` : date}
      value={formatRupees(-entry.amountPaise)}
      onPress={isRemovable ? removeIfConfirmed : undefined}
    />
  );
}
