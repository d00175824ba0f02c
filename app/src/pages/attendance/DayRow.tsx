import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { formatDateWithWeekday, formatDuration } from '../../i18n';
import { describeDay } from './describeDay';

interface DayRowProps {
  day: CalendarDay;
  onPress: () => void;
}

export function DayRow({ day, onPress }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const { label, icon, tone } = describeDay(t, day);

  return (
    <Row
      icon={icon}
      tone={tone}
      title={formatDateWithWeekday(t, day.date)}
      detail={day.workedMin > 0 ? `${label} · ${formatDuration(t, day.workedMin)}` : label}
      onPress={onPress}
    />
  );
}
