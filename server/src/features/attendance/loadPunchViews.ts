import {
  assignPunchKinds,
  type PunchRejectionReason,
  type PunchView,
} from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { getWorkdayDate, getWorkdaySpan } from '@dinbahi/domain/schedule';
import type { DateRange, LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { toEpochMs } from '../../db/expressions';
import type { StaffCalendar } from './loadStaffCalendars';

interface PunchRecord {
  id: string;
  atMs: number;
  checkpointName: string | null;
  reason: PunchRejectionReason | null;
}

/** Returns one person's valid and rejected punches by workday, oldest first. */
export async function loadPunchViews(
  db: Database,
  calendar: StaffCalendar,
  range: DateRange,
): Promise<Map<LocalDate, PunchView[]>> {
  const span = getWorkdaySpan(calendar, range);
  const records = await db
    .selectFrom('punches')
    .leftJoin('checkpoints', 'checkpoints.id', 'punches.checkpointId')
    .select([
      'punches.id',
      toEpochMs('at').as('atMs'),
      'checkpoints.name as checkpointName',
      'reason',
    ])
    .where('staffId', '=', calendar.staffId)
    .where('at', '>=', new Date(span.startMs))
    .where('at', '<', new Date(span.endMs))
    .orderBy('at')
    .execute();

  const recordsByDate = groupBy(records, ({ atMs }) => getWorkdayDate(calendar, atMs));

  return new Map([...recordsByDate].map(([date, dayRecords]) => [date, toPunchViews(dayRecords)]));
}

function toPunchViews(dayRecords: PunchRecord[]): PunchView[] {
  const validPunches = assignPunchKinds(dayRecords.filter(({ reason }) => !reason)).map(
    ({ reason, ...punch }) => ({ ...punch, status: 'valid' as const }),
  );
  const rejectedPunches = dayRecords.flatMap(({ reason, ...punch }) =>
    reason ? [{ ...punch, status: 'rejected' as const, reason }] : [],
  );

  return [...validPunches, ...rejectedPunches]
    .sort((a, b) => a.atMs - b.atMs)
    .map(({ atMs, ...punch }) => ({ ...punch, at: new Date(atMs).toISOString() }));
}
