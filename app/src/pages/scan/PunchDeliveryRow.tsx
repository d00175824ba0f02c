import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import type { PunchItem } from '../../redux/queue/queueItem';

/** Says whether a punch has reached the server or is only on the phone. */
export function PunchDeliveryRow({ item }: { item: PunchItem }): ReactElement {
  const { t } = useTranslation();

  if (item.status === 'received') {
    return (
      <Row icon="check" tone="success" title={t('scan.received')} detail={t('scan.receivedHint')} />
    );
  }

  const detail = t(item.payload.offlineRejection ? 'scan.unconfirmedHint' : 'scan.savedHint');

  return <Row icon="offline" tone="warning" title={t('scan.savedOnPhone')} detail={detail} />;
}
