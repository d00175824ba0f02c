import type { FieldStaffEntry, Ping } from '@dinbahi/domain/locations';
import { padRange, toLocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import { toEpochMs } from '../../db/expressions';
import { type AccessContext, type OutletAccess, selectOutletIdOnDate } from '../access';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';

const LATEST_PING = sql<Ping | null>`(
  select json_build_object(
    'atMs', ${toEpochMs('at')}, 'lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'source', source
  )
  from location_pings where staff_id = staff.id order by at desc limit 1
)`;

export async function loadFieldStaff(
  { db, clock }: AccessContext,
  { membership: { businessId, timeZone }, outlet }: OutletAccess,
): Promise<FieldStaffEntry[]> {
  const nowMs = clock.now().getTime();
  const today = toLocalDate(nowMs, timeZone);

  const rows = await db
    .selectFrom('staff')
    .leftJoin('trackingStatuses', 'trackingStatuses.staffId', 'staff.id')
    .select([
      'staff.id as staffId',
      'name',
      'trackingStatuses.status as trackingStatus',
      LATEST_PING.as('latestPing'),
    ])
    .where('businessId', '=', businessId)
    .where('isField', '=', true)
    .where('staff.status', '!=', 'inactive')
    .where(selectOutletIdOnDate(today), '=', outlet.id)
    .orderBy('name')
    .orderBy('staff.id')
    .execute();

  const getDays = await loadAttendanceDays(db, {
    businessId,
    staffIds: rows.map(({ staffId }) => staffId),
    range: padRange({ from: today, to: today }, 1),
    nowMs,
  });

  return rows.map((row) => {
    const day = getDays(row.staffId).find(({ phase }) => phase === 'running');

    const isCheckedIn = Boolean(day?.openInMs);
    // A phone reports only during work, and its location switch may have changed since.
    const isStatusStale = row.trackingStatus === 'services_off' && !isCheckedIn;
    const trackingStatus = isStatusStale ? null : row.trackingStatus;

    return { ...row, date: day?.date ?? today, isCheckedIn, trackingStatus };
  });
}
