import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { getEnclosingSpan } from '../attendance/getEnclosingSpan';
import type { StaffDaysFilter } from '../attendance/loadStaffCalendars';
import { loadWorkingTimes, type WorkingTime } from './loadWorkingTimes';

/**
 * Deletes the pings that a late punch, a correction or a new schedule has put outside working
 * time. The caller holds the `lockStaff` lock. For people with no pings it makes one query.
 */
export async function deleteOffDutyPings(
  transaction: Database,
  filter: StaffDaysFilter,
): Promise<void> {
  const staffIds = await listStaffIdsWithPings(transaction, filter);
  if (staffIds.length === 0) {
    return;
  }

  const workingTimes = await loadWorkingTimes(transaction, { ...filter, staffIds });
  await deletePingsOutside(transaction, workingTimes);
}

export async function deletePingsOutside(
  transaction: Database,
  workingTimes: readonly WorkingTime[],
): Promise<void> {
  const staffIds = workingTimes.map(({ staffId }) => staffId);
  const offDutySpans = workingTimes.flatMap(({ staffId, bounds, days }) => {
    const spans = days.flatMap((day) => day.spans);

    return [bounds.startMs, ...spans.map(({ endMs }) => endMs)].map((startMs, index) => ({
      staffId,
      start: new Date(startMs),
      end: new Date(spans[index]?.startMs ?? bounds.endMs),
    }));
  });

  // Without the list of ids, PostgreSQL joins the spans to a scan of the whole table.
  await sql`
    delete from location_pings
    using json_to_recordset(${JSON.stringify(offDutySpans)})
      as span("staffId" uuid, start timestamptz, "end" timestamptz)
    where ${matchIds('staffId', staffIds)}
      and staff_id = span."staffId" and at >= span.start and at < span."end"
  `.execute(transaction);
}

async function listStaffIdsWithPings(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<string[]> {
  const { startMs, endMs } = getEnclosingSpan(range);
  const rows = await db
    .selectFrom('locationPings')
    .select('staffId')
    .distinct()
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('at', new Date(startMs), new Date(endMs)))
    .execute();

  return rows.map(({ staffId }) => staffId);
}
