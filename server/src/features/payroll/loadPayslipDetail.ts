import {
  type ChangedDay,
  findPeriodDifference,
  listChangedDays,
  listPayslipDays,
  type PayslipDetail,
} from '@dinbahi/domain/payroll';
import { addMonths } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { findFinalPayslip } from './finalRunQueries';
import { type DraftPayslip, loadDraftPayslips } from './loadDraftPayslips';
import { loadStaffPeriod } from './loadStaffPeriod';
import { buildDraftHeader, type PayrollScope } from './payrollScope';

/** Returns one person's payslip down to each day: as stored if final, else computed now. */
export async function loadPayslipDetail(
  db: Database,
  scope: PayrollScope,
  staffId: string,
): Promise<PayslipDetail> {
  const payslip =
    (await findFinalPayslip(db, staffId, scope.month)) ??
    (await loadDraftDetail(db, scope, staffId));
  const changedDays = findPeriodDifference(payslip)
    ? await loadChangedDays(db, scope, staffId)
    : [];

  return { ...payslip, changedDays };
}

/** They are not stored at Finalise, because from then on the previous period refuses changes. */
async function loadChangedDays(
  db: Database,
  scope: PayrollScope,
  staffId: string,
): Promise<ChangedDay[]> {
  const month = addMonths(scope.month, -1);
  const staffPeriod = await loadStaffPeriod(db, { ...scope, month }, staffId);
  const paidPayslip = await findFinalPayslip(db, staffId, month);

  return listChangedDays({ ...staffPeriod, paidDays: paidPayslip?.days ?? [] });
}

async function loadDraftDetail(
  db: Database,
  scope: PayrollScope,
  staffId: string,
): Promise<Omit<PayslipDetail, 'changedDays'>> {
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
