import type { PayslipState } from '@dinbahi/domain/payslips';
import type { Month } from '@dinbahi/domain/time';

import { ApiError, createNotFoundError } from '../../http/ApiError';
import {
  type AccessContext,
  type Actor,
  type ActorMembership,
  findMembership,
  requireOutletOwner,
  requireOwnerRole,
} from '../access';
import { findRunRow } from '../payroll/finalRunQueries';
import { IS_SENT, selectPayslips } from './expressions';

export interface RunAccess {
  membership: ActorMembership;
  runId: string;
}

export interface PayslipAccess extends RunAccess {
  payslip: Pick<PayslipState, 'id' | 'staffId' | 'month'>;
}

export async function requireFinalRunOwner(
  context: AccessContext,
  actor: Actor,
  outletId: string,
  month: Month,
): Promise<RunAccess> {
  const { membership } = await requireOutletOwner(context, actor, outletId);

  const run = await findRunRow(context.db, outletId, month);
  if (!run) {
    const message = `Payroll run for outletId=${outletId} month=${month} is a draft`;
    throw new ApiError(409, 'payroll_run_not_final', message);
  }

  return { membership, runId: run.id };
}

/** Allows the owner, and the person whom the payslip pays once it is sent. */
export async function requirePayslipReader(
  { db }: AccessContext,
  actor: Actor,
  payslipId: string,
): Promise<PayslipAccess> {
  const payslip = await selectPayslips(db)
    .select(['payslips.id', 'payslips.month', 'runId', 'staffId', 'staff.businessId'])
    .select(IS_SENT.as('isSent'))
    .where('payslips.id', '=', payslipId)
    .executeTakeFirst();

  const membership = payslip && findMembership(actor, payslip.businessId);
  if (!membership) {
    throw createNotFoundError('payslipId', payslipId);
  }
  if (membership.staffId !== payslip.staffId) {
    requireOwnerRole(membership);
  } else if (!payslip.isSent) {
    throw createNotFoundError('payslipId', payslipId);
  }

  return { membership, runId: payslip.runId, payslip };
}
