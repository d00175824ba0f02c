import { formatRupees } from '@dinbahi/domain/money';
import type { Month } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getQueryData } from '../../components/query';
import { formatMonth } from '../../i18n';
import type { RunKey } from '../../services/payrollApi';
import { useGetRunProgressQuery } from '../../services/payslipsApi';

interface UnsettledRunBannerProps extends RunKey {
  onSelectMonth: (month: Month) => void;
}

/** Leads to a final month whose payslips are not all sent and paid. */
export function UnsettledRunBanner({
  outletId,
  month,
  onSelectMonth,
}: UnsettledRunBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const progress = getQueryData(useGetRunProgressQuery({ outletId, month }));
  if (!progress) {
    return null;
  }

  const message = t(`payslips.reminder.${progress.unsentCount > 0 ? 'unsent' : 'unpaid'}`, {
    month: formatMonth(t, month),
    amount: formatRupees(progress.unpaidPaise),
  });

  return (
    <Banner tone="warning" icon="payslip" message={message} onPress={() => onSelectMonth(month)} />
  );
}
