import {
  type AutomaticAdjustment,
  calculatePeriodDifference,
  getPayPeriod,
} from '@dinbahi/domain/payroll';
import { addDays, addMonths, type Month, toLocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { mapInTimeSlices } from '../../mapInTimeSlices';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { loadManualAdjustments } from './adjustmentQueries';
import type { DraftStaff } from './listDraftStaff';
import type { PayrollScope } from './payrollScope';

/** Recomputes the previous final period, and returns each difference from what it paid by staff id. */
export async function loadPeriodDifferences(
  db: Database,
  { business, month, nowMs }: PayrollScope,
  draftStaff: readonly DraftStaff[],
): Promise<Map<string, AutomaticAdjustment>> {
  const sourceMonth = addMonths(month, -1);
  const period = getPayPeriod(sourceMonth, business.payCycleDay);
  const finalStaff = draftStaff.filter((staff) => staff.isPreviousMonthFinal);
  const staffIds = finalStaff.map((staff) => staff.id);

  const { businessId } = business;
  const getDays = await loadAttendanceDays(db, { businessId, staffIds, range: period, nowMs });
  const adjustments = await loadManualAdjustments(db, staffIds, sourceMonth);
  // A workday ends on the date after its own at the latest.
  const mayHaveRemainingDays = toLocalDate(nowMs, business.timeZone) <= addDays(period.to, 1);
  const paidDays = await loadPaidDays(db, mayHaveRemainingDays ? staffIds : [], sourceMonth);

  const amounts = await mapInTimeSlices(finalStaff, ({ id, payTerms, previousLines }) => ({
    staffId: id,
    amountPaise: calculatePeriodDifference({
      period,
      payTerms,
      attendanceDays: getDays(id),
      adjustments: adjustments.get(id) ?? [],
      paidLines: previousLines,
      paidDays: JSON.parse(paidDays.get(id) ?? '[]'),
    }),
  }));

  return new Map(
    amounts
      .filter(({ amountPaise }) => amountPaise !== 0)
      .map(({ staffId, amountPaise }) => [
        staffId,
        { kind: 'period_difference', sourceMonth, amountPaise },
      ]),
  );
}

/** Returns each person's days as unparsed JSON, which takes less memory. */
async function loadPaidDays(
  db: Database,
  staffIds: readonly string[],
  month: Month,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('payslips')
    .select(['staffId', sql<string>`days::text`.as('days')])
    .where(matchIds('staffId', staffIds))
    .where('month', '=', month)
    .execute();

  return new Map(rows.map((row) => [row.staffId, row.days]));
}
