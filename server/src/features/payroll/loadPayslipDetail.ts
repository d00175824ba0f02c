import { listPayslipDays, type PayslipDetail } from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findFinalPayslip } from './finalRunQueries';
import { type DraftPayslip, loadDraftPayslips } from './loadDraftPayslips';
import { buildDraftHeader, type PayrollScope } from './payrollScope';

/** Returns one person's payslip down to each day: as stored if final, else computed now. */
export async function loadPayslipDetail(
  db: Database,
  scope: PayrollScope,
  staffId: string,
): Promise<PayslipDetail> {
  const finalPayslip = await findFinalPayslip(db, staffId, scope.month);
  if (finalPayslip) {
    return finalPayslip;
  }

  const draft = await requireDraftPayslip(db, scope, staffId);
  const { input, dismissedDifference } = draft.buildSource();

  return {
    ...buildDraftHeader(scope, draft.staff.outlet),
    ...draft.payslip,
    days: listPayslipDays(input),
    recoveryOverridePaise: input.recoveryOverridePaise,
    dismissedDifference,
  };
}

export async function requireDraftPayslip(
  db: Database,
  scope: PayrollScope,
  staffId: string,
): Promise<DraftPayslip> {
  const [draft] = await loadDraftPayslips(db, scope, { staffId });
  if (!draft) {
    throw new ApiError(404, 'not_found', `No payslip for staffId=${staffId} month=${scope.month}`);
  }

  return draft;
}
