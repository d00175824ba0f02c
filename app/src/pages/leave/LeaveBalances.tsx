import { isPaidLeaveOffered, type LeaveContext, listLeaveBalances } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Columns, FigureCard, TickRing } from '../../components';
import { useToday } from '../../hooks/useToday';

export function LeaveBalances({ context }: { context: LeaveContext }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const balances = listLeaveBalances(context, today);

  if (balances.length === 0) {
    const detail = isPaidLeaveOffered(context, today) ? undefined : t('leave.unpaidOnlyHint');

    return <Banner message={t('leave.unpaidOnly')} detail={detail} />;
  }

  return (
    <Columns>
      {balances.map(({ name, remainingDays, yearlyQuota }) => (
        <FigureCard key={name} label={t(`leave.names.${name}`)}>
          <TickRing
            value={remainingDays}
            total={yearlyQuota}
            label={String(remainingDays)}
            caption={t('leave.ofQuota', { quota: yearlyQuota })}
            size={92}
          />
        </FigureCard>
      ))}
    </Columns>
  );
}
