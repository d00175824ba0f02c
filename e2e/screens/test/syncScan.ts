import { randomUUID } from 'node:crypto';

import { OUTLET_POSITION } from './builders';
import { setTime } from './phone';

/** Moves the clocks to the ISO instant `at`, and sends a scan of `staff` through the API. */
export async function syncScan(staff, checkpoint, at, overrides = {}) {
  await setTime(at);
  const punch = {
    id: randomUUID(),
    staffId: staff.staffId,
    checkpointId: checkpoint.id,
    secret: checkpoint.secret,
    at,
    ...OUTLET_POSITION,
    accuracyM: 10,
    ...overrides,
  };

  await staff.api.post('/punches/sync', { sentAt: at, punches: [punch] });
}
