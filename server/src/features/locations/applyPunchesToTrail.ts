import type { TimedPunch } from '@dinbahi/domain/attendance';
import type { MeasuredPosition } from '@dinbahi/domain/geo';

import type { Database } from '../../db/database';
import { listCorrectionRecords } from '../attendance/dayRecordQueries';
import { buildStaffCalendar, type CalendarSource } from '../attendance/loadStaffCalendars';
import { deletePingsOutside } from './deleteOffDutyPings';
import { getWorkdayRange } from './getWorkdayRange';
import { buildWorkingTime } from './loadWorkingTimes';
import { insertPingsInside, type NewPing, type PingOwner } from './storePings';

interface PunchChange {
  calendarSource: CalendarSource;
  /** The valid punches of the changed workdays and of those beside them, the new ones included. */
  validPunches: readonly TimedPunch[];
  newValidPunches: readonly (TimedPunch & MeasuredPosition)[];
}

/** Adds the positions of new punches, and deletes the pings after a late check-out. */
export async function applyPunchesToTrail(
  transaction: Database,
  { businessId, staffId, timeZone, isField }: PingOwner,
  { calendarSource, validPunches, newValidPunches }: PunchChange,
): Promise<void> {
  if (newValidPunches.length === 0) {
    return;
  }

  const pings = newValidPunches.map(toPing);
  const range = getWorkdayRange(pings, timeZone);
  const corrections = await listCorrectionRecords(transaction, {
    businessId,
    staffIds: [staffId],
    range,
  });
  const calendar = buildStaffCalendar(calendarSource, range);
  const workingTime = buildWorkingTime(calendar, validPunches, corrections, range);

  await deletePingsOutside(transaction, [workingTime]);
  if (isField) {
    await insertPingsInside(transaction, workingTime, pings);
  }
}

function toPing({ id, atMs, lat, lng, accuracyM }: TimedPunch & MeasuredPosition): NewPing {
  return { id, at: new Date(atMs), lat, lng, accuracyM, source: 'scan' };
}
