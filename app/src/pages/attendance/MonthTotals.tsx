import { type CalendarDay, DAY_CLASSES } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '../../components';
import { DAY_CLASS_APPEARANCE } from './describeDay';

/** The month's days by class. It is also the legend of the grid's colours. */
export function MonthTotals({
  days,
}: {
  days: readonly Pick<CalendarDay, 'class'>[];
}): ReactElement {
  const { t } = useTranslation();
  const totals = DAY_CLASSES.map((dayClass) => ({
    dayClass,
    dayCount: days.filter((day) => day.class === dayClass).length,
  })).filter(({ dayCount }) => dayCount > 0);

  return (
    <View style={styles.totals}>
      {totals.map(({ dayClass, dayCount }) => (
        <StatusChip
          key={dayClass}
          label={`${t(`attendance.classes.${dayClass}`)} · ${dayCount}`}
          tone={DAY_CLASS_APPEARANCE[dayClass].tone}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 6,
  },
});
