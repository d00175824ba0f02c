import { createCheckpoint, createOwner, createStaff, setTime } from '.';
import { syncScan } from './syncScan';

export const MONDAY = '2026-09-21';

/** Creates a person who joined on 1 September and scanned at `times` yesterday. */
export async function createStaffWithMondayScans(times = [], punchOverrides = {}) {
  const owner = await createOwner();
  const staff = await createStaff(owner, { joinDate: '2026-09-01' });
  const checkpoint = await createCheckpoint(owner);
  for (const time of times) {
    await syncScan(staff, checkpoint, `${MONDAY}T${time}:00+05:30`, punchOverrides);
  }
  await setTime('2026-09-22T09:00:00+05:30');

  return { owner, staff, checkpoint };
}

export async function listDays(user, staffId, from, to = from) {
  const { days } = await user.api.get(`/staff/${staffId}/attendance?from=${from}&to=${to}`);
  return days;
}
