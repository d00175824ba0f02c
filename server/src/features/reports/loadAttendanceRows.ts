import type { AttendanceDay } from '@dinbahi/domain/attendance';
import type { RangeDays, ReportRow, RowCells } from '@dinbahi/domain/reports';
import { listDates, type LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { mapInTimeSlices } from '../../mapInTimeSlices';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { listReportStaff } from './listReportStaff';
import type { ReportScope } from './reportScope';

/** Returns a row, in name order, for each person for whom `buildCells` returns cells. */
export async function loadAttendanceRows(
  db: Database,
  scope: ReportScope,
  buildCells: (days: RangeDays, timeZone: string) => RowCells | null,
): Promise<ReportRow[]> {
  const { business, range, nowMs } = scope;
  const staff = await listReportStaff(db, scope);
  const getDays = await loadAttendanceDays(db, {
    businessId: business.businessId,
    staffIds: staff.map(({ staffId }) => staffId),
    range,
    nowMs,
  });
  const dates = listDates(range);

  const rows = await mapInTimeSlices(staff, ({ staffId, name, outletName }) => {
    const days = alignDays(getDays(staffId), dates);
    const cells = buildCells(days, business.timeZone);

    return cells ? { staffId, name, outletName, ...cells } : null;
  });

  return rows.filter((row) => row !== null);
}

function alignDays(employedDays: AttendanceDay[], dates: LocalDate[]): RangeDays {
  return employedDays.length === dates.length
    ? employedDays
    : dates.map((date) => employedDays.find((day) => day.date === date));
}
