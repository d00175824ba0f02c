import { sumBy } from '@dinbahi/domain/collections';
import { formatRupees } from '@dinbahi/domain/money';
import { getEarnedPaise, type PayslipDay, type WageLines } from '@dinbahi/domain/payroll';
import { getWeekday } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Card, GroupedList, Row } from '../../components';
import { formatDate, formatWeekday } from '../../i18n';
import { DAY_CLASS_APPEARANCE } from '../attendance/describeDay';
import { MonthTotals } from '../attendance/MonthTotals';
import { describePayDay } from './describePayroll';

interface DayAmountListProps {
  days: readonly PayslipDay[];
  lines: WageLines;
}

export function DayAmountList({ days, lines }: DayAmountListProps): ReactElement {
  const { t } = useTranslation();
  const hasRoundingDifference = sumBy(days, getEarnedPaise) !== getEarnedPaise(lines);

  return (
    <>
      {lines.grossPaise === 0 && days.length > 0 && <Banner message={t('payroll.days.noWork')} />}
      <GroupedList title={t('payroll.dayByDay')}>
        {days.some((day) => day.class) && (
          <Card>
            <MonthTotals days={days} />
          </Card>
        )}
        {days.map(
          (day) =>
            day.class && (
              <Row
                key={day.date}
                {...DAY_CLASS_APPEARANCE[day.class]}
                title={`${formatWeekday(t, getWeekday(day.date), 'short')}, ${formatDate(t, day.date)}`}
                detail={describePayDay(t, day)}
                value={formatRupees(getEarnedPaise(day))}
              />
            ),
        )}
      </GroupedList>
      {hasRoundingDifference && (
        <AppText variant="caption" tone="neutral" align="center">
          {t('payroll.days.rounding')}
        </AppText>
      )}
    </>
  );
}
