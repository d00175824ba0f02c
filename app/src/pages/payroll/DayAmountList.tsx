import { sumBy } from '@dinbahi/domain/collections';
import { formatRupees } from '@dinbahi/domain/money';
import { getEarnedPaise, type PayslipDay, type WageLines } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, GroupedList, Row } from '../../components';
import { formatDateWithWeekday } from '../../i18n';
import { DAY_CLASS_APPEARANCE } from '../attendance/describeDay';
import { MonthTotals } from '../attendance/MonthTotals';
import { DayTotalCard } from './DayTotalCard';
import { describePayDay } from './describePayroll';

interface DayAmountListProps {
  days: readonly PayslipDay[];
  lines: WageLines;
}

export function DayAmountList({ days, lines }: DayAmountListProps): ReactElement {
  const { t } = useTranslation();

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
                title={formatDateWithWeekday(t, day.date, 'short')}
                detail={describePayDay(t, day)}
                value={formatRupees(getEarnedPaise(day))}
              />
            ),
        )}
        {days.length > 0 && (
          <DayTotalCard
            listedPaise={sumBy(days, getEarnedPaise)}
            totalPaise={getEarnedPaise(lines)}
            remainderLabel={t('payroll.days.rounding')}
          />
        )}
      </GroupedList>
    </>
  );
}
