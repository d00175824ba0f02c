import { getMonth, getMonthRange, type LocalDate } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, MonthBar } from '../../components';
import { getQueryData, QueryFallback, QueryStaleNote } from '../../components/query';
import { useToday } from '../../hooks/useToday';
import { useGetAttendanceQuery } from '../../services/attendanceApi';
import { DayDetail } from './DayDetail';
import { MonthGrid } from './MonthGrid';
import { MonthTotals } from './MonthTotals';

interface AttendanceCalendarProps {
  staffId: string;
  initialDate?: LocalDate;
}

export function AttendanceCalendar({
  staffId,
  initialDate,
}: AttendanceCalendarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate ?? today);
  const [month, setMonth] = useState(getMonth(selectedDate));

  const query = useGetAttendanceQuery({ staffId, ...getMonthRange(month) });
  const days = getQueryData(query)?.days;
  const selectedDay = days?.find(({ date }) => date === selectedDate) ?? days?.at(-1);

  return (
    <>
      {days && <QueryStaleNote query={query} />}
      <Card style={styles.card}>
        <MonthBar month={month} onChange={setMonth} maxMonth={getMonth(today)} />
        {days ? (
          <>
            <MonthGrid
              month={month}
              days={days}
              selectedDate={selectedDay?.date}
              onSelect={setSelectedDate}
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
