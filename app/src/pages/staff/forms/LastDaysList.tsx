import { addDays, type LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, GroupedList } from '../../../components';
import { QueryContent } from '../../../components/query';
import { useAppNavigation } from '../../../navigation';
import { useGetAttendanceQuery } from '../../../services/attendanceApi';
import { DayRow } from '../../attendance/DayRow';

interface LastDaysListProps {
  staffId: string;
  staffName: string;
  endDate: LocalDate;
}

/** Covers the 48 hours in which a punch can still be waiting in the person's offline queue. */
export function LastDaysList({ staffId, staffName, endDate }: LastDaysListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetAttendanceQuery({ staffId, from: addDays(endDate, -1), to: endDate });

  return (
    <>
      <Banner
        tone="warning"
        message={t('staff.deactivate.lastDays')}
        detail={t('staff.deactivate.lastDaysHint')}
      />
      <QueryContent query={query}>
        {({ days }) => (
          <GroupedList>
            {days.map((day) => (
              <DayRow
                key={day.date}
                day={day}
                onPress={() =>
                  navigation.navigate('CorrectDay', { staffId, staffName, date: day.date })
                }
              />
            ))}
          </GroupedList>
        )}
      </QueryContent>
    </>
  );
}
