import type { CheckpointCode } from '@dinbahi/domain/attendance';
import { SECOND_MS } from '@dinbahi/domain/time';

import type { LocationFix } from '../../device/location/LocationService';
import { punchSender } from '../../redux/queue/punchSender';
import { enqueueItem } from '../../redux/queue/queueThunks';
import { syncItems } from '../../redux/queue/syncQueue';
import { selectScanContext } from '../../redux/scanContextSlice';
import type { AppThunk } from '../../redux/store';
import { validateScanOffline } from './validateScanOffline';

/** Leaves a second of the 3-second confirmation limit for the disk write and the next screen. */
const SYNC_WAIT_TIMEOUT_MS = 2 * SECOND_MS;

interface ScanInput {
  staffId: string;
  code: CheckpointCode;
  atMs: number;
  fix: LocationFix;
}

function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);

    void promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Queues a punch, waits briefly for the server's answer, and resolves to the punch's id. It rejects
 * if the punch could not be written to disk.
 */
export function recordScan({ staffId, code, atMs, fix }: ScanInput): AppThunk<Promise<string>> {
  return async (dispatch, getState, { device }) => {
    const { lat, lng, accuracyM, isMocked } = fix;
    const scan = { ...code, lat, lng, accuracyM, isMocked };

    const context = selectScanContext(getState(), staffId);
    const checkpoint = context?.checkpoints.find(({ id }) => id === code.checkpointId);
    const offlineRejection = context ? validateScanOffline({ ...scan, atMs }, checkpoint) : null;

    // Queued even after an offline rejection, because the cached checkpoints may be out of date.
    const id = device.identity.createUuid();
    const payload = { ...scan, offlineRejection, receivedKind: null };
    await dispatch(enqueueItem({ id, staffId, atMs, kind: 'punch', payload }));

    await waitWithTimeout(dispatch(syncItems(punchSender)), SYNC_WAIT_TIMEOUT_MS);
    return id;
  };
}
