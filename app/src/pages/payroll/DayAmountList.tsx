import type { DayClass } from '@dinbahi/domain/attendance';
import { sumBy } from '@dinbahi/domain/collections';
import { formatRupees } from '@dinbahi/domain/money';
import { getEarnedPaise, type PayslipDay, type WageLines } from '@dinbahi/domain/payroll';
import { getWeekday } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, GroupedList, Row, type RowProps } from '../../components';
import { formatDate, formatWeekday } from '../../i18n';
import { describeDay } from './describePayroll';

const CLASS_TILES: Record<DayClass, Pick<RowProps, 'icon' | 'tone'>> = {
  full: { icon: 'check', tone: 'success' },
  half: { icon: 'clock', tone: 'warning' },
  part: { icon: 'timer', tone: 'warning' },
  absent: { icon: 'calendarRemove', tone: 'error' },
  leave: { icon: 'calendar', tone: 'info' },
  off: { icon: 'break', tone: 'neutral' },
};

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
        {days.map(
          (day) =>
            day.class && (
              <Row
                key={day.date}
                {...CLASS_TILES[day.class]}
                title={`${formatWeekday(t, getWeekday(day.date), 'short')}, ${formatDate(t, day.date)}`}
                detail={describeDay(t, day)}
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
