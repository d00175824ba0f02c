import {
  type AttendanceDay,
  getTodayStatus,
  isInTodayGroup,
  type OutletToday,
  type TodayCounts,
  type TodayEntry,
  type TodayGroup,
} from '@dinbahi/domain/attendance';
import { padRange, toLocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { AccessContext } from '../access';
import { listOutletStaff, type StaffName } from './listOutletStaff';
import { loadAttendanceDays } from './loadAttendanceDays';
import { toOptionalIsoString } from './toOptionalIsoString';

interface OutletKey {
  businessId: string;
  outletId: string;
  timeZone: string;
}

interface RunningDay extends StaffName {
  day: AttendanceDay;
}

export async function loadOutletToday(
  { db, clock }: AccessContext,
  outlet: OutletKey,
): Promise<OutletToday> {
  const nowMs = clock.now().getTime();
  const date = toLocalDate(nowMs, outlet.timeZone);

  const staff = await listOutletStaff(db, outlet, date);
  const getDays = await loadAttendanceDays(db, {
    businessId: outlet.businessId,
    staffIds: staff.map(({ staffId }) => staffId),
    range: padRange({ from: date, to: date }, 1),
    nowMs,
  });

  const runningDays = staff
    .flatMap((person) => {
      const day = getDays(person.staffId).find(({ phase }) => phase === 'running');
      return day ? [{ ...person, day }] : [];
    })
    .sort((a, b) => (b.day.firstInMs ?? 0) - (a.day.firstInMs ?? 0));

  const checkpointNames = await loadFirstCheckpointNames(db, runningDays);
  const entries = runningDays.map(({ staffId, name, day }) => ({
    staffId,
    name,
    date: day.date,
    status: getTodayStatus(day),
    class: day.class,
    late: day.lateMin > 0,
    firstIn: toOptionalIsoString(day.firstInMs),
    lastOut: toOptionalIsoString(day.lastOutMs),
    checkpointName: checkpointNames.get(staffId) ?? null,
  }));

  return { date, counts: countEntries(entries), entries };
}

/** Returns the name of the checkpoint of each person's first `in`, keyed by staff id. */
async function loadFirstCheckpointNames(
  db: Database,
  runningDays: RunningDay[],
): Promise<Map<string, string>> {
  const staffIds = runningDays.map(({ staffId }) => staffId);
  const firstIns = runningDays.map(({ day }) => toOptionalIsoString(day.firstInMs));

  const { rows } = await sql<{ staffId: string; name: string }>`
    select staff_id, checkpoints.name
    from unnest(${staffIds}::uuid[], ${firstIns}::timestamptz[]) as first_in (staff_id, at)
    join punches using (staff_id, at)
    join checkpoints on checkpoints.id = punches.checkpoint_id
    where punches.status = 'valid'
  `.execute(db);

  return new Map(rows.map(({ staffId, name }) => [staffId, name]));
}

function countEntries(entries: TodayEntry[]): TodayCounts {
  function countGroup(group: TodayGroup): number {
    return entries.filter((entry) => isInTodayGroup(entry, group)).length;
  }

  return {
    present: countGroup('present'),
    absent: countGroup('absent'),
    late: countGroup('late'),
    onLeave: countGroup('onLeave'),
    notInYet: countGroup('notInYet'),
    off: countGroup('off'),
  };
}
