import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import type { DayPunch } from '../../services/buildScanDay';

export function TodaysScans({ punches }: { punches: DayPunch[] }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();

  return (
    <GroupedList title={t('home.todaysScans')}>
      {punches.length === 0 && (
        <Row icon="qrCode" title={t('home.noScans')} detail={t('home.noScansHint')} />
      )}
      {punches.map(
        ({ id, kind, atMs, checkpointName, isPending }) =>
          kind !== 'ignored' && (
            <Row
              key={id}
              icon={kind === 'in' ? 'checkIn' : 'checkOut'}
              tone={kind === 'in' ? 'success' : 'primary'}
              title={t(`attendance.kinds.${kind}`)}
              detail={checkpointName ?? undefined}
              chip={isPending ? { label: t('home.notSent'), tone: 'warning' } : undefined}
              value={formatTime(atMs, timeZone)}
            />
          ),
      )}
    </GroupedList>
  );
}
