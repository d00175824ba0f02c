import { createCheckpoint } from './builders';
import { syncScan } from './syncScan';

/** Scans `staff` in at 09:00 and out at 18:00 on each of `dates`, moving the clocks along. */
export async function syncFullDays(owner, staff, dates: string[]) {
  const checkpoint = await createCheckpoint(owner);

  for (const date of dates) {
    await syncScan(staff, checkpoint, `${date}T09:00:00+05:30`);
    await syncScan(staff, checkpoint, `${date}T18:00:00+05:30`);
  }
}
