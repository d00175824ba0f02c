import type { PunchKind } from '@dinbahi/domain/attendance';
import { getWorkdayDate, getWorkdaySpan } from '@dinbahi/domain/schedule';
import { toLocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { deriveWorkdays } from './deriveWorkdays';
import { loadStaffCalendar, type StaffKey } from './loadStaffCalendars';
import { listValidPunches, saveSummaryRecords } from './summaryQueries';

/**
 * Derives the `attendance_days` rows of the workdays that contain `instantsMs`, and returns the
 * kinds of their punches by id. The caller holds the person's `lockStaff` lock.
 */
export async function refreshWorkdays(
  transaction: Database,
  staff: StaffKey & { timeZone: string },
  instantsMs: number[],
): Promise<Map<string, PunchKind>> {
  if (instantsMs.length === 0) {
    return new Map();
  }

  const firstMs = Math.min(...instantsMs);
  const lastMs = Math.max(...instantsMs);
  const calendar = await loadStaffCalendar(transaction, staff, {
    from: toLocalDate(firstMs, staff.timeZone),
    to: toLocalDate(lastMs, staff.timeZone),
  });
  const span = getWorkdaySpan(calendar, {
    from: getWorkdayDate(calendar, firstMs),
    to: getWorkdayDate(calendar, lastMs),
  });

  const punches = await listValidPunches(transaction, [staff.staffId], span);
  const { summaries, kindByPunchId } = deriveWorkdays(calendar, punches);
  await saveSummaryRecords(transaction, summaries);

  return kindByPunchId;
}
