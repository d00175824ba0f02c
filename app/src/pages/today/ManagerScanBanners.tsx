import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useScanDay } from '../../hooks/useScanDay';
import { useGetScanContextQuery } from '../../services/scanApi';
import { MissingCheckOutBanner } from '../home/MissingCheckOutBanner';
import { QueueBanners } from '../home/QueueBanners';
import { useScanAction } from '../home/useScanAction';

/** A manager's own scan button, and the warnings that staff see on Home. */
export function ManagerScanBanners(): ReactElement {
  useGetScanContextQuery(useMembership().staffId);
  const nowMs = useNow();
  const day = useScanDay(nowMs);
  const { icon, title, status, openScanner } = useScanAction(day);

  return (
    <>
      <Banner tone="primary" icon={icon} message={title} detail={status} onPress={openScanner} />
      <QueueBanners nowMs={nowMs} />
      {day && <MissingCheckOutBanner workday={day.workday} />}
    </>
  );
}
