import {
  type AutomaticAdjustment,
  calculatePeriodDifference,
  getPayPeriod,
  type PayDay,
} from '@dinbahi/domain/payroll';
import { addMonths, type Month } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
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
  const attendance = await loadAttendanceDays(db, { businessId, staffIds, range: period, nowMs });
  const adjustments = await loadManualAdjustments(db, staffIds, sourceMonth);
  const idsWithRemainingDays = staffIds.filter((staffId) =>
    attendance.get(staffId)?.some((day) => day.phase !== 'ended'),
  );
  const paidDays = await loadPaidDays(db, idsWithRemainingDays, sourceMonth);

  const differences = new Map<string, AutomaticAdjustment>();
  for (const { id, payTerms, previousLines } of finalStaff) {
    const amountPaise = calculatePeriodDifference({
      period,
      payTerms,
      attendanceDays: attendance.get(id) ?? [],
      recurringAdjustments: adjustments.get(id)?.filter(({ kind }) => kind === 'recurring') ?? [],
      paidLines: previousLines,
      paidDays: paidDays.get(id) ?? [],
    });
    if (amountPaise !== 0) {
      differences.set(id, { kind: 'period_difference', sourceMonth, amountPaise });
    }
  }

  return differences;
}

async function loadPaidDays(
  db: Database,
  staffIds: readonly string[],
  month: Month,
): Promise<Map<string, PayDay[]>> {
  const rows = await db
    .selectFrom('payslips')
    .select(['staffId', 'days'])
    .where(matchIds('staffId', staffIds))
    .where('month', '=', month)
    .execute();

  return new Map(rows.map((row) => [row.staffId, row.days]));
}
