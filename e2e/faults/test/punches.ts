import { expect } from 'vitest';

import { buildPunch, createStaff, createWorkplace } from '../../../server/test';
import { lockTable } from '../../../server/test/lockTable';

const PHONE_COUNT = 8;

/** The production build reads the system clock, so its punches are made at the current time. */
export function buildCurrentPunch(workplace) {
  return buildPunch(workplace, '09:00', { at: new Date().toISOString() });
}

/** Returns the HTTP status, or `unanswered` if the connection failed. */
export function syncPunch(server, { staff }, punch) {
  return server
    .createClient(staff)
    .post('/punches/sync', { sentAt: new Date().toISOString(), punches: [punch] })
    .then(
      ({ status }) => status,
      () => 'unanswered',
    );
}

export async function listValidPunchIds({ pool }) {
  const { rows } = await pool.query(`select id from punches where status = 'valid' order by id`);
  return rows.map(({ id }) => id);
}

/** Starts a sync and pauses it at the insert of its punch until `lock.release`. */
export async function startBlockedSync(deployment, server, workplace) {
  const punch = buildCurrentPunch(workplace);
  const lock = await lockTable(deployment, 'punches');
  const pendingStatus = syncPunch(server, workplace, punch);
  await lock.waitForBlockedWrites();

  return { punch, lock, pendingStatus };
}

/** Syncs new punches from several phones. Each phone stops at its first failed request. */
export async function startSyncLoad(server) {
  const { owner, checkpoint } = await createWorkplace(server);
  const staffList = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => createStaff(server, owner)),
  );
  const acknowledgedIds = [];

  async function syncUntilFailure(workplace) {
    while (true) {
      const punch = buildCurrentPunch(workplace);
      const status = await syncPunch(server, workplace, punch);
      if (status !== 200) {
        return { workplace, punch, status };
      }
      acknowledgedIds.push(punch.id);
    }
  }

  const failures = Promise.all(staffList.map((staff) => syncUntilFailure({ staff, checkpoint })));
  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(3 * PHONE_COUNT);

  return {
    acknowledgedIds,
    failures,
    /** Sends each failed punch again, as a phone's queue does. */
    async retryFailures(targetServer) {
      for (const { workplace, punch } of await failures) {
        expect(await syncPunch(targetServer, workplace, punch)).toBe(200);
        acknowledgedIds.push(punch.id);
      }
    },
  };
}
