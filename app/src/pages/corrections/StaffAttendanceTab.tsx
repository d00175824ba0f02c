import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation';
import { AttendanceCalendar } from '../attendance/AttendanceCalendar';
import type { CalendarState } from '../attendance/useAttendanceCalendar';
import { UndoCorrectionRow } from './UndoCorrectionRow';

interface StaffAttendanceTabProps {
  staff: Staff;
  calendar: CalendarState;
}

export function StaffAttendanceTab({ staff, calendar }: StaffAttendanceTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const canMark = staff.id !== useMembership().staffId && staff.joinDate <= today;

  return (
    <>
      <AttendanceCalendar calendar={calendar} />
      {canMark && (
        <GroupedList>
          {calendar.selectedDay?.correction && <UndoCorrectionRow day={calendar.selectedDay} />}
          <Row
            icon="calendarCheck"
            title={t('corrections.range.title')}
            detail={t('corrections.range.hint')}
            onPress={() => navigation.navigate('MarkRange', { staffId: staff.id })}
          />
        </GroupedList>
      )}
    </>
  );
}
