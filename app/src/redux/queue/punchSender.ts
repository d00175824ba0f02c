import type { PunchInput, PunchResult, SyncPunchesResult } from '@dinbahi/domain/attendance';
import { DAY_MS } from '@dinbahi/domain/time';
import { z } from 'zod';

import { sendRequest } from '../../services/sendRequest';
import type { PunchItem } from './queueItem';
import type { QueueSender } from './QueueSender';

/** About 35 kB, which a 2G link uploads within the request timeout. The server takes 500. */
const BATCH_SIZE = 100;

const responseSchema = z.object({
  results: z.array(z.object({ status: z.enum(['valid', 'rejected']) })),
});

function isSyncResult(body: unknown, punchCount: number): body is SyncPunchesResult {
  return responseSchema.safeParse(body).data?.results.length === punchCount;
}

function toPunchInput({ id, staffId, atMs, payload }: PunchItem): PunchInput {
  const { offlineRejection, receivedKind, ...scan } = payload;

  return { ...scan, id, staffId, at: new Date(atMs).toISOString() };
}

function applyResult(item: PunchItem, result: PunchResult): PunchItem {
  return result.status === 'valid'
    ? { ...item, status: 'received', payload: { ...item.payload, receivedKind: result.kind } }
    : { ...item, status: 'rejected', reason: result.reason };
}

export const punchSender: QueueSender<PunchItem> = {
  kind: 'punch',
  batchSize: BATCH_SIZE,
  // Longer than any workday: the cached scan context may predate a received punch, and the next
  // scan's kind depends on that punch.
  retentionMs: 2 * DAY_MS,
  topic: 'attendance',

  send(items) {
    return async (dispatch, getState, { device }) => {
      const { installationId } = getState().queue;
      const deviceModel = device.identity.getDeviceModel();
      const punches = items.map((item) => ({ ...toPunchInput(item), deviceModel, installationId }));
      const sentAt = device.clock.now().toISOString();

      const { data, error } = await dispatch(
        sendRequest({ method: 'POST', url: '/punches/sync', data: { sentAt, punches } }),
      );
      if (!isSyncResult(data, items.length)) {
        return { error: error ?? { kind: 'foreign_response' } };
      }

      return {
        data: items.map((item, index) => applyResult(item, data.results[index] as PunchResult)),
      };
    };
  },

  redact: (item) => ({ ...item, payload: { ...item.payload, secret: '' } }),
};
