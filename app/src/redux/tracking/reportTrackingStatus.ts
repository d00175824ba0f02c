import { sendRequest } from '../../services/sendRequest';
import type { AppThunk } from '../store';
import { selectFieldSpans } from './trackingSelectors';
import { selectTracking, statusReported } from './trackingSlice';

function sendChangedStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { status, reportKey: previousReportKey } = selectTracking(getState());
    const spans = selectFieldSpans(getState(), device.clock.now().getTime());
    const staffIds = spans.map(({ staffId }) => staffId);
    const reportKey = [status, ...staffIds].join();
    if (status === null || reportKey === previousReportKey) {
      return;
    }

    const results = await Promise.all(
      staffIds.map((staffId) =>
        dispatch(
          sendRequest({
            method: 'PUT',
            url: `/staff/${staffId}/tracking-status`,
            data: { status },
          }),
        ),
      ),
    );
    // After a failure the server may hold either status, so the next call sends it in any case.
    dispatch(statusReported(results.some(({ error }) => error) ? null : reportKey));
  };
}

/**
 * Tells the server why no pings arrive, or that they do. Only checked-in records report, because
 * the phone's settings outside work are private. The mutex keeps reports in order.
 */
export function reportTrackingStatus(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncMutexes }) =>
    syncMutexes.ping.runExclusive(() => dispatch(sendChangedStatus()));
}
