import { sumBy } from '@dinbahi/domain/collections';
import { formatRupees } from '@dinbahi/domain/money';
import {
  type ChangedDay,
  findPeriodDifference,
  getEarnedPaise,
  type PayslipDay,
  type PayslipDetail,
} from '@dinbahi/domain/payroll';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { formatDateWithWeekday, joinParts } from '../../i18n';
import { DayTotalCard } from './DayTotalCard';
import { describeAdjustment, describePayDay, formatSignedRupees } from './describePayroll';

/** Explains the change in the previous month's pay. Renders nothing if there is none. */
export function ChangedDayList({ payslip }: { payslip: PayslipDetail }): ReactElement | null {
  const { t } = useTranslation();
  const difference = findPeriodDifference(payslip);
  if (!difference) {
    return null;
  }

  return (
    <GroupedList title={describeAdjustment(t, difference)}>
      {payslip.changedDays.map((day) => (
        <Row
          key={day.date}
          title={formatDateWithWeekday(t, day.date, 'short')}
          detail={describeChange(t, day)}
          value={formatSignedRupees(day.differencePaise)}
        />
      ))}
      <DayTotalCard
        listedPaise={sumBy(payslip.changedDays, (day) => day.differencePaise)}
        totalPaise={difference.amountPaise}
        remainderLabel={t('payroll.changedDays.remainder')}
      />
    </GroupedList>
  );
}

function describeChange(t: TFunction, { paid, current }: ChangedDay): string {
  return [
    t('payroll.changedDays.paid', { day: describeDayAmount(t, paid) }),
    t('payroll.changedDays.current', { day: describeDayAmount(t, current) }),
  ].join('\n');
}

function describeDayAmount(t: TFunction, day: PayslipDay | null): string {
  return day?.class
    ? joinParts([formatRupees(getEarnedPaise(day)), describePayDay(t, day)])
    : t('payroll.changedDays.notCounted');
}
