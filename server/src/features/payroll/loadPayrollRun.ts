import { sumBy } from '@dinbahi/domain/collections';
import { type PayrollRun, type Payslip } from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';
import { findFinalRun } from './finalRunQueries';
import { listPayrollWarnings } from './listPayrollWarnings';
import { loadDraftPayslips } from './loadDraftPayslips';
import { buildDraftHeader, type NamedOutlet, type PayrollScope } from './payrollScope';

/** Returns an outlet's run with each payslip's breakdown: as stored if final, else computed now. */
export async function loadPayrollRun(
  db: Database,
  scope: PayrollScope,
  outlet: NamedOutlet,
): Promise<PayrollRun> {
  const finalRun = await findFinalRun(db, outlet.id, scope.month);
  if (!finalRun) {
    return loadDraftRun(db, scope, outlet);
  }

  return {
    id: finalRun.id,
    ...finalRun.header,
    totalNetPaise: getTotalNetPaise(finalRun.payslips),
    payslips: finalRun.payslips,
    hasRemainingDays: false,
    warnings: [],
  };
}

export function getTotalNetPaise(payslips: readonly Payslip[]): number {
  return sumBy(payslips, (payslip) => payslip.netPaise);
}

async function loadDraftRun(
  db: Database,
  scope: PayrollScope,
  outlet: NamedOutlet,
): Promise<PayrollRun> {
  const drafts = await loadDraftPayslips(db, scope, { outletId: outlet.id });
  const payslips = drafts.map((draft) => draft.payslip);

  return {
    id: null,
    ...buildDraftHeader(scope, outlet),
    totalNetPaise: getTotalNetPaise(payslips),
    payslips,
    hasRemainingDays: drafts.some((draft) => draft.hasRemainingDays),
    warnings: await listPayrollWarnings(db, scope, drafts),
  };
}
