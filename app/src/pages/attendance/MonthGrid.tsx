import type { CalendarDay } from '@dinbahi/domain/attendance';
import {
  getMonthRange,
  getWeekday,
  listDates,
  type LocalDate,
  type Month,
} from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '../../i18n';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: Month;
  days: CalendarDay[];
  selectedDate: LocalDate | undefined;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ month, days, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      <View style={styles.week}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <View key={weekday} style={styles.column}>
            <AppText variant="detail" tone="neutral" align="center">
              {formatWeekday(t, weekday, 'narrow')}
            </AppText>
          </View>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  day={days.find((day) => day.date === date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Returns rows of seven dates. Positions outside `month` are undefined. */
function listWeeks(month: Month): (LocalDate | undefined)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const firstColumnIndex = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(range.from));
  const weekCount = Math.ceil((firstColumnIndex + dates.length) / 7);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    WEEKDAYS_FROM_MONDAY.map(
      (_weekday, columnIndex) => dates[weekIndex * 7 + columnIndex - firstColumnIndex],
    ),
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4 },
  week: { flexDirection: 'row', gap: 3 },
  column: { flex: 1 },
});
