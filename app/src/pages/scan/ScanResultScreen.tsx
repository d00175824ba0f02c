import type { ReactElement } from 'react';

import type { AppScreenProps } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import { selectPunchItems } from '../../redux/queue/queueSelectors';
import { useIsDisclosureDue } from '../tracking/useIsDisclosureDue';
import { ScanResult } from './ScanResult';

export function ScanResultScreen({
  navigation,
  route,
}: AppScreenProps<'ScanResult'>): ReactElement | null {
  const isDisclosureDue = useIsDisclosureDue();
  const item = useAppSelector(selectPunchItems).find(({ id }) => id === route.params.punchId);
  // The item is missing for one render at sign-out, before this screen unmounts.
  if (!item) {
    return null;
  }

  return (
    <ScanResult
      item={item}
      onScanAgain={() => navigation.replace('Scanner')}
      onDone={() => (isDisclosureDue ? navigation.replace('LocationSharing') : navigation.goBack())}
    />
  );
}
