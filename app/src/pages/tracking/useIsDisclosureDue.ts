import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOnFieldDuty } from '../../redux/tracking/trackingSelectors';
import { selectTracking } from '../../redux/tracking/trackingSlice';

/** Returns true for checked-in field staff who have not yet been asked to share their location. */
export function useIsDisclosureDue(): boolean {
  const nowMs = useNow();

  return useAppSelector(
    (state) => selectTracking(state).disclosureAnswer === null && selectIsOnFieldDuty(state, nowMs),
  );
}
