import { getYear, LEAVE_NAMES, type LeaveBalance } from '@dinbahi/domain/leave';
import type { LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ChoiceField } from '../../../components';
import { LEAVE_ICONS } from '../describeLeave';

interface LeaveTypeFieldsProps {
  /** The chosen type's balance in the year of `date`. Without one, only unpaid leave is offered. */
  balance: LeaveBalance | undefined;
  date: LocalDate;
}

export function LeaveTypeFields({ balance, date }: LeaveTypeFieldsProps): ReactElement {
  const { t } = useTranslation();

  const nameOptions = LEAVE_NAMES.map((name) => ({
    value: name,
    label: t(`leave.names.${name}`),
    icon: LEAVE_ICONS[name],
  }));
  const payOptions = [
    { value: true, label: t('leave.form.paid') },
    { value: false, label: t('leave.form.unpaid') },
  ];

  return (
    <Card variant="form">
      <ChoiceField name="name" label={t('leave.form.type')} options={nameOptions} />
      {balance ? (
        <ChoiceField
          name="paid"
          label={t('leave.form.pay')}
          hint={t('leave.form.paidDaysLeft', { count: balance.remainingDays, year: getYear(date) })}
          options={payOptions}
        />
      ) : (
        <Banner message={t('leave.unpaidOnly')} />
      )}
    </Card>
  );
}
