import type { Schedule } from '@dinbahi/domain/schedule';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { formatDuration, formatWeekday } from '../../i18n';
import { formatShift } from './formatShift';

interface ScheduleListProps {
  schedule: Schedule;
  title?: string;
  /** Rows that follow the schedule's own. */
  children?: ReactNode;
}

export function ScheduleList({ schedule, title, children }: ScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const weekdayNames = [...schedule.weeklyOff]
    .sort()
    .map((weekday) => formatWeekday(t, weekday, 'short'));

  return (
    <GroupedList title={title}>
      <Row
        icon="clock"
        tone="info"
        title={t('outlets.schedule.title')}
        value={formatShift(schedule)}
      />
      <Row
        icon="timer"
        tone="info"
        title={t('outlets.schedule.grace')}
        value={formatDuration(t, schedule.graceMin)}
      />
      {schedule.breakMin > 0 && (
        <Row
          icon="break"
          tone="info"
          title={t('outlets.schedule.breakLength')}
          value={formatDuration(t, schedule.breakMin)}
        />
      )}
      <Row
        icon="calendar"
        tone="info"
        title={t('outlets.schedule.weeklyOff')}
        value={weekdayNames.join(', ') || t('outlets.schedule.none')}
      />
      {children}
    </GroupedList>
  );
}
