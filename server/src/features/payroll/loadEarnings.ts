import {
  calculateWages,
  type Earnings,
  getEarnedPaise,
  getPayPeriod,
  listPayslipDays,
  toPayDay,
} from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { getMonthAtInstant, type PayrollBusiness } from './payrollScope';

/** Returns what one person's attendance has earned so far in the current pay period. */
export async function loadEarnings(
  db: Database,
  business: PayrollBusiness,
  staffId: string,
  nowMs: number,
): Promise<Earnings> {
  const month = getMonthAtInstant(business, nowMs);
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

  const days = getDays(staffId).map((day) => toPayDay(day, false));
  const { lines, totals, rates } = calculateWages({ period, days, payTerms });

  return {
    month,
    period,
    ...lines,
    earnedPaise: getEarnedPaise(lines),
    totals,
    rates,
    days: listPayslipDays({ period, days, payTerms }),
  };
}
