import { PAYSLIPS_PER_PDF } from '@dinbahi/domain/payslips';
import { toLocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/ApiError';
import { type PayslipQuery, selectPayslips } from './expressions';
import type { PrintablePayslip } from './pdf/PrintablePayslip';

export async function loadPrintablePayslip(
  db: Database,
  payslipId: string,
): Promise<PrintablePayslip> {
  const [payslip] = await fetchPayslips(selectPayslips(db).where('payslips.id', '=', payslipId));
  if (!payslip) {
    throw createNotFoundError('payslipId', payslipId);
  }

  return payslip;
}

/** Returns one part of a run, in name order. `part` starts at 1. */
export function listPrintablePayslips(
  db: Database,
  runId: string,
  part: number,
): Promise<PrintablePayslip[]> {
  return fetchPayslips(
    selectPayslips(db)
      .where('runId', '=', runId)
      .orderBy('staffName')
      .orderBy('staffId')
      .offset((part - 1) * PAYSLIPS_PER_PDF)
      .limit(PAYSLIPS_PER_PDF),
  );
}

async function fetchPayslips(query: PayslipQuery): Promise<PrintablePayslip[]> {
  const rows = await query
    .innerJoin('outlets', 'outlets.id', 'payrollRuns.outletId')
    .innerJoin('businesses', 'businesses.id', 'payrollRuns.businessId')
    .select(['payslips.id', 'payslips.month', 'fromDate', 'toDate', 'includeRemainingDays'])
    .select(['businessName', 'outletName', 'outlets.address', 'finalisedAt', 'timeZone'])
    .select(['staffName', 'staff.phone', 'staff.joinDate', 'breakdown'])
    .select(['grossPaise', 'otPayPaise', 'unpaidLeaveDeductionPaise'])
    .select(['advanceDeductionPaise', 'adjustmentsPaise', 'netPaise'])
    .execute();

  return rows.map(({ fromDate, toDate, finalisedAt, timeZone, ...row }) => ({
    ...row,
    period: { from: fromDate, to: toDate },
    issueDate: toLocalDate(finalisedAt.getTime(), timeZone),
  }));
}
