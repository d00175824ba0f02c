import { getMonth } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, MonthBar } from '../../components';
import { getQueryData, QueryFallback, QueryStaleNote } from '../../components/query';
import { useToday } from '../../hooks/useToday';
import { DayDetail } from './DayDetail';
import { MonthGrid } from './MonthGrid';
import { MonthTotals } from './MonthTotals';
import type { CalendarState } from './useAttendanceCalendar';

export function AttendanceCalendar({ calendar }: { calendar: CalendarState }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { query, month, selectedDay, selectMonth, selectDate } = calendar;
  const days = getQueryData(query)?.days;

  return (
    <>
      {days && <QueryStaleNote query={query} />}
      <Card style={styles.card}>
        <MonthBar month={month} onChange={selectMonth} maxMonth={getMonth(today)} />
        {days ? (
          <>
            <MonthGrid
              month={month}
              days={days}
              selectedDate={selectedDay?.date}
              onSelect={selectDate}
            />
            <MonthTotals days={days} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </Card>
      {selectedDay && <DayDetail day={selectedDay} />}
      {days?.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('attendance.emptyMonth.title')}
          message={t('attendance.emptyMonth.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 8, paddingTop: 6, paddingBottom: 12 },
});
