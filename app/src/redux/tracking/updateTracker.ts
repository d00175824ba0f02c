import type { TrackingStatus } from '@dinbahi/domain/locations';

import type { AppThunk } from '../store';
import { selectFieldMemberships, selectIsOnFieldDuty } from './trackingSelectors';
import { selectTracking, trackerUpdated } from './trackingSlice';

function readTrackingStatus(): AppThunk<Promise<TrackingStatus | null>> {
  return async (_dispatch, getState, { device: { location } }) => {
    if (selectFieldMemberships(getState()).length === 0) {
      return null;
    }
    if (selectTracking(getState()).disclosureAnswer !== 'accepted') {
      return 'permission_denied';
    }
    if ((await location.getForegroundAccess()) === 'services_off') {
      return 'services_off';
    }

    return (await location.getBackgroundPermission()) === 'granted'
      ? 'enabled'
      : 'permission_denied';
  };
}

/**
 * Resolves to true if the tracker is started. Each process starts it again even if the system still
 * has the task, because Android requests no updates for a task restored while location was off.
 */
function startTracker(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { device, i18n }) => {
    if (selectTracking(getState()).isStarted) {
      return true;
    }

    try {
      await device.locationTracker.start({
        title: i18n.t('locations.banner.on'),
        body: i18n.t('locations.banner.onHint'),
      });
      return true;
    } catch {
      // Android refuses while the app is in the background. The next foreground tries again.
      return false;
    }
  };
}

function applyTrackingState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const status = await dispatch(readTrackingStatus());

    // An unsent check-in is only in the queue, and a tracker stopped in the background stays stopped.
    if (status !== null && !getState().queue.isLoaded) {
      return;
    }

    const isOnDuty = selectIsOnFieldDuty(getState(), device.clock.now().getTime());
    // With `services_off` the task stays registered, so that fixes resume once location is on.
    if (!isOnDuty || status === 'permission_denied') {
      await device.locationTracker.stop();
    }

    const isStarted = isOnDuty && status === 'enabled' && (await dispatch(startTracker()));
    dispatch(trackerUpdated({ status, isStarted }));
  };
}

/** Starts or stops the tracker to match the state, the permissions and the time. */
export function updateTracker(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { trackerMutex }) =>
    trackerMutex.runExclusive(() => dispatch(applyTrackingState()));
}
