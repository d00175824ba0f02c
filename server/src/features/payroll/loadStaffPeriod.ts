import type { AttendanceDay } from '@dinbahi/domain/attendance';
import { getPayPeriod } from '@dinbahi/domain/payroll';
import type { DatedPayTerms } from '@dinbahi/domain/staff';
import type { DateRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import type { PayrollScope } from './payrollScope';

interface StaffPeriod {
  period: DateRange;
  attendanceDays: AttendanceDay[];
  payTerms: DatedPayTerms[];
}

/** Loads one person's attendance and pay terms for a month, as they are now. */
export async function loadStaffPeriod(
  db: Database,
  { business, month, nowMs }: Omit<PayrollScope, 'includeRemainingDays'>,
  staffId: string,
): Promise<StaffPeriod> {
  const period = getPayPeriod(month, business.payCycleDay);

  const getDays = await loadAttendanceDays(db, {
    businessId: business.businessId,
    staffIds: [staffId],
    range: period,
    nowMs,
  });
  const payTerms = await db
    .selectFrom('payTerms')
    .selectAll()
    .where('staffId', '=', staffId)
    .orderBy('effectiveFrom')
    .execute();

  return { period, attendanceDays: getDays(staffId), payTerms };
}
