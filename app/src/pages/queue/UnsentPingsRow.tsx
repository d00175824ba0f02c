import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDateTime } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentPings } from '../../redux/queue/queueSelectors';

/** Stands for all unsent pings, of which an offline day has about 55. */
export function UnsentPingsRow({ firstAtMs }: { firstAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const pingCount = useAppSelector(selectUnsentPings).length;

  return (
    <Row
      icon="location"
      tone="warning"
      title={t('locations.pingCount', { count: pingCount })}
      detail={t('locations.since', { time: formatDateTime(t, firstAtMs, timeZone) })}
    />
  );
}
