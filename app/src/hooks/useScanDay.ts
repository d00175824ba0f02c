import { useMemo } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectPunchItems } from '../redux/queue/queueSelectors';
import { selectScanContext } from '../redux/scanContextSlice';
import { buildScanDay, type ScanDay } from '../services/buildScanDay';
import { useMembership } from './useMembership';

/** Returns the user's workday at `nowMs`, or null if this phone has never fetched their schedule. */
export function useScanDay(nowMs: number): ScanDay | null {
  const { staffId } = useMembership();
  const context = useAppSelector((state) => selectScanContext(state, staffId));
  const items = useAppSelector(selectPunchItems);

  return useMemo(() => {
    const ownItems = items.filter((item) => item.staffId === staffId);

    return context ? buildScanDay(context, ownItems, nowMs) : null;
  }, [context, items, nowMs, staffId]);
}
