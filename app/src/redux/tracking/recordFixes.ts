import { isInSpan, PING_INTERVAL_MS } from '@dinbahi/domain/locations';
import { SECOND_MS } from '@dinbahi/domain/time';

import type { LocationFix } from '../../device/location/LocationService';
import { fetchNotifications } from '../../services/fetchNotifications';
import type { NewQueueItem } from '../queue/queueItem';
import { enqueueItem } from '../queue/queueThunks';
import { syncQueue } from '../queue/syncQueue';
import type { AppThunk } from '../store';
import { reportTrackingStatus } from './reportTrackingStatus';
import { type FieldSpan, selectFieldSpans } from './trackingSelectors';
import { pingRecorded, selectTracking } from './trackingSlice';
import { updateTracker } from './updateTracker';

/** Android can deliver a fix slightly early. Dropping that fix would double the interval. */
const MIN_PING_INTERVAL_MS = PING_INTERVAL_MS - 30 * SECOND_MS;

/** Synchronous, so that overlapping task runs cannot both find a ping due. */
function createDuePings(fix: LocationFix, spans: FieldSpan[]): AppThunk<NewQueueItem[]> {
  return (dispatch, getState, { device }) => {
    const { atMs, ...payload } = fix;
    const { lastPingAtMs } = selectTracking(getState());
    // The difference is negative after the phone's clock was set back.
    const isDue = lastPingAtMs === null || Math.abs(atMs - lastPingAtMs) >= MIN_PING_INTERVAL_MS;

    const dueSpans = isDue ? spans.filter((span) => isInSpan(atMs, span)) : [];
    if (dueSpans.length > 0) {
      dispatch(pingRecorded(atMs));
    }

    return dueSpans.map(({ staffId }) => ({
      id: device.identity.createUuid(),
      staffId,
      atMs,
      kind: 'ping',
      payload,
    }));
  };
}

/** Queues and sends one ping per interval out of the tracker's fixes, or stops it after work. */
export function recordFixes(fixes: LocationFix[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const spans = selectFieldSpans(getState(), device.clock.now().getTime());
    if (spans.length === 0) {
      return dispatch(updateTracker());
    }

    const pings = fixes.flatMap((fix) => dispatch(createDuePings(fix, spans)));
    if (pings.length === 0) {
      return;
    }

    await Promise.all(pings.map((ping) => dispatch(enqueueItem(ping))));
    await dispatch(syncQueue());
    await dispatch(fetchNotifications());

    // The sync can reveal that the person is no longer tracked.
    await dispatch(updateTracker());
    await dispatch(reportTrackingStatus());
  };
}
