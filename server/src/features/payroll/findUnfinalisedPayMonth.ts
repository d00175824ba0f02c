import { addMonths, type Month } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { findLatestFinalMonth } from './finalRunQueries';
import { loadDraftPayslips } from './loadDraftPayslips';
import { getMonthAtInstant, type PayrollBusiness } from './payrollScope';

/**
 * Returns the earliest month that the outlet can still finalise and whose draft has pay. Months
 * before the business's first final run do not count, because they were paid outside the app.
 */
export async function findUnfinalisedPayMonth(
  db: Database,
  business: PayrollBusiness,
  outletId: string,
  nowMs: number,
): Promise<Month | null> {
  const latestFinalMonth = await findLatestFinalMonth(db, outletId);
  const firstMonth = latestFinalMonth
    ? addMonths(latestFinalMonth, 1)
    : await findFirstFinalMonth(db, business.businessId);
  if (firstMonth === null) {
    return null;
  }

  const currentMonth = getMonthAtInstant(business, nowMs);
  for (let month = firstMonth; month <= currentMonth; month = addMonths(month, 1)) {
    const scope = { business, month, nowMs, includeRemainingDays: false };
    const drafts = await loadDraftPayslips(db, scope, { outletId });
    if (drafts.some(({ payslip }) => payslip.grossPaise > 0 || payslip.adjustmentsPaise > 0)) {
      return month;
    }
  }

  return null;
}

async function findFirstFinalMonth(db: Database, businessId: string): Promise<Month | null> {
  const { month } = await db
    .selectFrom('payrollRuns')
    .select((eb) => eb.fn.min<Month | null>('month').as('month'))
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();

  return month;
}
