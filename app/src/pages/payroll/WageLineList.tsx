import { formatRupees } from '@dinbahi/domain/money';
import type { AttendanceTotals, PayslipRate, WageLines } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueLine } from '../../components';
import { formatDuration } from '../../i18n';
import { formatPaidTime, formatSignedRupees } from './describePayroll';

interface WageLineListProps {
  lines: WageLines;
  totals: AttendanceTotals;
  rates: readonly PayslipRate[];
}

export function WageLineList({ lines, totals, rates }: WageLineListProps): ReactElement | null {
  const { t } = useTranslation();
  if (rates.length === 0) {
    return null;
  }

  const isHourly = rates.every((rate) => rate.payType === 'hourly');
  const quantity = formatPaidTime(t, isHourly ? 'hourly' : 'daily', totals);
  const unpaidDays = t('common.dayCount', { count: totals.unpaidLeaveDays });

  return (
    <>
      <ValueLine
        label={t('payroll.lines.salary', { quantity })}
        value={formatRupees(lines.grossPaise)}
      />
      {lines.otPayPaise > 0 && (
        <ValueLine
          label={t('payroll.lines.overtime', { duration: formatDuration(t, totals.overtimeMin) })}
          value={formatSignedRupees(lines.otPayPaise)}
        />
      )}
      {lines.unpaidLeaveDeductionPaise > 0 && (
        <ValueLine
          label={t('payroll.lines.unpaidLeave', { days: unpaidDays })}
          value={formatRupees(-lines.unpaidLeaveDeductionPaise)}
        />
      )}
    </>
  );
}
