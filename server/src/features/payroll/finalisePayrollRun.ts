import {
  type FinalisePayrollInput,
  getFinaliseRefusal,
  type PayrollRun,
} from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { AccessContext, ActorMembership } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { findLatestFinalMonth, findRunRow } from './finalRunQueries';
import { listDraftStaff } from './listDraftStaff';
import { loadDraftPayslips } from './loadDraftPayslips';
import { getTotalNetPaise, loadPayrollRun } from './loadPayrollRun';
import { lockBusiness } from './lockBusiness';
import { getMonthAtInstant, type NamedOutlet, type PayrollScope } from './payrollScope';
import { storeFinalRun } from './storeFinalRun';

interface FinaliseRequest extends FinalisePayrollInput {
  membership: Pick<ActorMembership, 'businessId' | 'staffId'>;
  outlet: NamedOutlet;
  month: Month;
}

/** Stores the draft as final in one transaction. For a run that is already final, it changes nothing. */
export async function finalisePayrollRun(
  { db, clock }: AccessContext,
  request: FinaliseRequest,
): Promise<PayrollRun> {
  const { membership, outlet, month, includeRemainingDays } = request;

  return db.transaction().execute(async (transaction) => {
    const business = await lockBusiness(transaction, membership.businessId);
    const scope = { business, month, includeRemainingDays, nowMs: clock.now().getTime() };

    if (!(await findRunRow(transaction, outlet.id, month))) {
      await assertMonthInOrder(transaction, scope, outlet.id);
      await finaliseDraft(transaction, scope, request);
    }

    return loadPayrollRun(transaction, scope, outlet);
  });
}

async function assertMonthInOrder(
  transaction: Database,
  { business, month, nowMs }: PayrollScope,
  outletId: string,
): Promise<void> {
  const currentMonth = getMonthAtInstant(business, nowMs);
  const latestFinalMonth = await findLatestFinalMonth(transaction, outletId);

  const refusal = getFinaliseRefusal(month, { currentMonth, latestFinalMonth });
  if (refusal) {
    const state = `currentMonth=${currentMonth} latestFinalMonth=${latestFinalMonth}`;
    throw new ApiError(409, refusal, `Cannot finalise month=${month} with ${state}`);
  }
}

async function finaliseDraft(
  transaction: Database,
  scope: PayrollScope,
  { membership, outlet, month, expectedTotalNetPaise }: FinaliseRequest,
): Promise<void> {
  // Under the lock, no scan, repayment or adjustment changes the draft before it is stored.
  const draftStaff = await listDraftStaff(transaction, scope, { outletId: outlet.id });
  const staffIds = draftStaff.map((staff) => staff.id);
  await lockStaff(transaction, staffIds);

  const drafts = await loadDraftPayslips(transaction, scope, { outletId: outlet.id });
  const totalNetPaise = getTotalNetPaise(drafts.map((draft) => draft.payslip));
  if (totalNetPaise !== expectedTotalNetPaise) {
    const message = `totalNetPaise=${totalNetPaise} differs from expectedTotalNetPaise=${expectedTotalNetPaise}`;
    throw new ApiError(409, 'payroll_total_changed', message);
  }

  await storeFinalRun(transaction, scope, outlet, drafts);
  await recordAuditEntry(transaction, {
    businessId: membership.businessId,
    actorStaffId: membership.staffId,
    subjectStaffId: null,
    event: { action: 'payroll_finalised', outletName: outlet.name, month, totalNetPaise },
    createdAt: new Date(scope.nowMs),
  });
}
