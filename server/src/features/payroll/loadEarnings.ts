import {
  calculateWages,
  type Earnings,
  getEarnedPaise,
  listPayslipDays,
  toPayDay,
} from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';
import { loadStaffPeriod } from './loadStaffPeriod';
import { getMonthAtInstant, type PayrollBusiness } from './payrollScope';

/** Returns what one person's attendance has earned so far in the current pay period. */
export async function loadEarnings(
  db: Database,
  business: PayrollBusiness,
  staffId: string,
  nowMs: number,
): Promise<Earnings> {
  const month = getMonthAtInstant(business, nowMs);
  const scope = { business, month, nowMs };
  const { period, attendanceDays, payTerms } = await loadStaffPeriod(db, scope, staffId);

  const days = attendanceDays.map((day) => toPayDay(day, false));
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
