import type { PunchKind } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDuration, formatTime } from '../../i18n';
import type { ScanDay } from '../../services/buildScanDay';

interface ScanDayRowProps {
  kind: PunchKind;
  day: ScanDay;
}

/** Says what the latest scan means for the day: lateness, time worked, or the scan it repeats. */
export function ScanDayRow({ kind, day }: ScanDayRowProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const { openInMs, lastOutMs, lateMin } = day.attendance;

  const lastScan =
    openInMs === null
      ? t('scan.lastScan.out', { time: lastOutMs && formatTime(lastOutMs, timeZone) })
      : t('scan.lastScan.in', { time: formatTime(openInMs, timeZone) });

  if (kind === 'ignored') {
    return <Row icon="clock" tone="info" title={lastScan} detail={t('scan.repeatHint')} />;
  }
  if (lastOutMs !== null) {
    const title = t('scan.worked', { duration: formatDuration(t, day.workedMin) });

    return <Row icon="timer" tone="success" title={title} detail={lastScan} />;
  }

  return (
    <Row
      icon="clock"
      tone={lateMin > 0 ? 'warning' : 'success'}
      title={
        lateMin > 0
          ? t('attendance.lateBy', { duration: formatDuration(t, lateMin) })
          : t('scan.onTime')
      }
      detail={t('scan.shiftStart', { time: day.workday.schedule.shiftStart })}
    />
  );
}
