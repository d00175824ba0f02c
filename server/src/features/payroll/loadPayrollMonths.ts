import type { PayrollMonths } from '@dinbahi/domain/payroll';
import { addMonths } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { findUnsettledMonth } from '../payslips/progressQueries';
import { findLatestFinalMonth } from './finalRunQueries';
import { getMonthAtInstant, type PayrollBusiness } from './payrollScope';

export async function loadPayrollMonths(
  db: Database,
  business: PayrollBusiness,
  outlet: { id: string; createdAt: Date },
  nowMs: number,
): Promise<PayrollMonths> {
  const currentMonth = getMonthAtInstant(business, nowMs);
  const latestFinalMonth = await findLatestFinalMonth(db, outlet.id);
  const unsettledMonth = await findUnsettledMonth(db, outlet.id);

  if (latestFinalMonth) {
    const dueMonth =
      latestFinalMonth < currentMonth ? addMonths(latestFinalMonth, 1) : currentMonth;

    return { currentMonth, latestFinalMonth, dueMonth, unsettledMonth };
  }

  const isNewOutlet = getMonthAtInstant(business, outlet.createdAt.getTime()) >= currentMonth;
  const dueMonth = isNewOutlet ? currentMonth : addMonths(currentMonth, -1);

  return { currentMonth, latestFinalMonth, dueMonth, unsettledMonth };
}
