import { groupBy, splitIntoBatches } from '@dinbahi/domain/collections';
import { addDays, isDateInRange, type LocalDate, padRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { deleteOffDutyPings } from '../locations/deleteOffDutyPings';
import { deriveWorkdays } from './deriveWorkdays';
import { getEnclosingSpan } from './getEnclosingSpan';
import { loadStaffCalendars, type StaffDaysFilter } from './loadStaffCalendars';
import { lockStaff } from './lockStaff';
import { buildSummaryUpsert, deleteSummaryRecords, listValidPunches } from './summaryQueries';

/** Bounds the number of punches in memory. */
const STAFF_BATCH_SIZE = 500;

interface RebuildScope {
  businessId: string;
  staffIds: readonly string[];
  from: LocalDate;
}

/** Derives `attendance_days` again after a change of schedule or outlet that starts on `from`. */
export async function rebuildAttendanceDays(
  transaction: Database,
  { businessId, staffIds, from }: RebuildScope,
): Promise<void> {
  await lockStaff(transaction, staffIds);

  const { lastDate } = await transaction
    .selectFrom('attendanceDays')
    .select((eb) => eb.fn.max<LocalDate | null>('date').as('lastDate'))
    .where(matchIds('staffId', staffIds))
    .where('date', '>=', addDays(from, -1))
    .executeTakeFirstOrThrow();
  if (lastDate === null) {
    return;
  }

  // New workday bounds can move a punch to the date before or after its previous one.
  const range = padRange({ from, to: lastDate }, 1);

  for (const batchIds of splitIntoBatches(staffIds, STAFF_BATCH_SIZE)) {
    await rebuildBatch(transaction, { businessId, staffIds: batchIds, range });
  }
}

async function rebuildBatch(transaction: Database, filter: StaffDaysFilter): Promise<void> {
  const span = getEnclosingSpan(filter.range);
  const punches = await listValidPunches(transaction, filter.staffIds, span);
  const punchesByStaffId = groupBy(punches, (punch) => punch.staffId);

  const calendars = await loadStaffCalendars(transaction, filter);
  const summaries = calendars
    .map((calendar) => deriveWorkdays(calendar, punchesByStaffId.get(calendar.staffId) ?? []))
    .flatMap((derived) => derived.summaries)
    .filter(({ date }) => isDateInRange(date, filter.range));

  await deleteSummaryRecords(transaction, filter);
  await buildSummaryUpsert(JSON.stringify(summaries)).execute(transaction);
  await deleteOffDutyPings(transaction, filter);
}
