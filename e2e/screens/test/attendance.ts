import { createCheckpoint, createOwner, createStaff, setTime } from '.';
import { syncScan } from './syncScan';

export const MONDAY = '2026-09-21';

/** Creates a person who joined on 1 September and scanned at `times` on `date`. */
export async function createStaffWithScans(date, times, punchOverrides = {}) {
  const owner = await createOwner();
  const staff = await createStaff(owner, { joinDate: '2026-09-01' });
  const checkpoint = await createCheckpoint(owner);
  for (const time of times) {
    await syncScan(staff, checkpoint, `${date}T${time}:00+05:30`, punchOverrides);
  }
  await setTime('2026-09-22T09:00:00+05:30');

  return { owner, staff, checkpoint };
}

export function createStaffWithMondayScans(times = [], punchOverrides = {}) {
  return createStaffWithScans(MONDAY, times, punchOverrides);
}

export async function fetchAttendanceDay(staff, date = '2026-09-22') {
  const [day] = await listDays(staff, staff.staffId, date);

  return day;
}

export async function listDays(user, staffId, from, to = from) {
  const { days } = await user.api.get(`/staff/${staffId}/attendance?from=${from}&to=${to}`);
  return days;
}
