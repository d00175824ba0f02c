import type { TodayEntry } from '@dinbahi/domain/attendance';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';

/** The props are primitives, so a refetch renders only the rows that changed. */
export const TodayEntryRow = memo(function TodayEntryRow(entry: TodayEntry): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useMembership();

  return (
    <Row
      avatarName={entry.name}
      title={entry.name}
      detail={describeEntry(t, entry, timeZone)}
      chip={entry.late ? { label: t('attendance.late'), tone: 'warning' } : undefined}
      value={entry.firstIn ? formatTime(entry.firstIn, timeZone) : undefined}
      onPress={() =>
        navigation.navigate('StaffDetail', { staffId: entry.staffId, date: entry.date })
      }
    />
  );
});

function describeEntry(t: TFunction, entry: TodayEntry, timeZone: string): string | undefined {
  if (entry.status !== 'checked_out' || !entry.class) {
    return entry.checkpointName ?? undefined;
  }

  const dayClass = t(`attendance.classes.${entry.class}`);

  return entry.lastOut
    ? `${t('today.leftAt', { time: formatTime(entry.lastOut, timeZone) })} · ${dayClass}`
    : dayClass;
}
