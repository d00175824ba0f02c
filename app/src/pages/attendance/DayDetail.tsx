import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import {
  formatDateTime,
  formatDateWithWeekday,
  formatDuration,
  formatTime,
  joinParts,
} from '../../i18n';
import { describeDay } from './describeDay';
import { PunchRow } from './PunchRow';

export function DayDetail({ day }: { day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const shift = t('attendance.shift', { start: day.shiftStart, end: day.shiftEnd });
  const isWorkedTimeMeasured = !day.correction?.class && !day.flags.includes('missing_check_out');
  const workedSpan =
    day.firstIn && day.lastOut && isWorkedTimeMeasured
      ? `${formatTime(day.firstIn, timeZone)}–${formatTime(day.lastOut, timeZone)}`
      : undefined;

  return (
    <GroupedList title={`${formatDateWithWeekday(t, day.date)} · ${describeDay(t, day).label}`}>
      {day.correction && (
        <Row
          icon="calendarEdit"
          tone="info"
          title={t('attendance.correctedBy', { name: day.correction.correctedByName })}
          detail={joinParts([
            day.correction.reason,
            formatDateTime(t, day.correction.correctedAt, timeZone),
          ])}
        />
      )}
      {day.flags.map((flag) => (
        <Row key={flag} icon="warning" tone="warning" title={t(`attendance.flags.${flag}`)} />
      ))}
      {day.leave && (
        <Row
          icon="calendar"
          tone="info"
          title={t(day.leave.paid ? 'attendance.paidLeave' : 'attendance.unpaidLeave')}
          detail={t(day.leave.halfDay ? 'attendance.classes.half' : 'attendance.classes.full')}
        />
      )}
      {day.punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} />
      ))}
      {day.punches.length === 0 && (
        <Row
          icon="scan"
          tone="neutral"
          title={t('attendance.noScans')}
          detail={day.isDayOff ? undefined : shift}
        />
      )}
      {day.late && (
        <Row
          icon="clock"
          tone="warning"
          title={t('attendance.lateBy', { duration: formatDuration(t, day.lateMin) })}
          detail={shift}
        />
      )}
      {day.workedMin > 0 && (
        <Row
          icon="work"
          tone="info"
          title={t('attendance.worked')}
          detail={workedSpan}
          value={formatDuration(t, day.workedMin)}
        />
      )}
      {day.overtimeMin > 0 && (
        <Row
          icon="timer"
          tone="success"
          title={t('attendance.overtime')}
          value={formatDuration(t, day.overtimeMin)}
        />
      )}
    </GroupedList>
  );
}
