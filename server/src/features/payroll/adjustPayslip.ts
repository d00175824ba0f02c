import type { AuditEvent } from '@dinbahi/domain/audit';
import { sumBy } from '@dinbahi/domain/collections';
import {
  type CreateAdjustmentInput,
  isMonthOpen,
  type PayslipDetail,
} from '@dinbahi/domain/payroll';
import { addMonths } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import { lockStaff } from '../attendance/lockStaff';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { findManualAdjustment, savePayslipOverrides } from './adjustmentQueries';
import { findFinalPayslip } from './finalRunQueries';
import type { DraftPayslip } from './loadDraftPayslips';
import { loadPayslipDetail, requireDraftPayslip } from './loadPayslipDetail';
import type { PayrollScope } from './payrollScope';

/** One person's payslip for one month, and the owner who acts on it. */
export interface PayslipTarget extends PayrollScope {
  staffId: string;
  actorStaffId: string;
}

/** A repeat with the same `id` changes nothing. */
export function addAdjustment(
  context: ServerContext,
  target: PayslipTarget,
  { id, label, amountPaise, isRecurring }: CreateAdjustmentInput,
): Promise<PayslipDetail> {
  const { staffId, month } = target;
  const kind = isRecurring ? 'recurring' : 'one_time';
  const toMonth = isRecurring ? null : month;

  return changeDraft(context, target, async (transaction) => {
    if (await findManualAdjustment(transaction, target, id)) {
      return null;
    }

    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('payrollAdjustments')
      .values({ id, staffId, kind, label, amountPaise, fromMonth: month, toMonth })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) {
      throw createInvalidInputError({ id: 'already_used' });
    }

    return { action: 'adjustment_added', month, label, amountPaise, isRecurring };
  });
}

/** Removes an adjustment from the target's month onward. Earlier months keep a recurring one. */
export function removeAdjustment(
  context: ServerContext,
  target: PayslipTarget,
  adjustmentId: string,
): Promise<PayslipDetail> {
  const { month } = target;

  return changeDraft(context, target, async (transaction) => {
    const adjustment = await findManualAdjustment(transaction, target, adjustmentId);
    if (!adjustment) {
      throw createNotFoundError('adjustmentId', adjustmentId);
    }

    await transaction
      .deleteFrom('payrollAdjustments')
      .where('id', '=', adjustmentId)
      .where('fromMonth', '=', month)
      .execute();
    await transaction
      .updateTable('payrollAdjustments')
      .set({ toMonth: addMonths(month, -1) })
      .where('id', '=', adjustmentId)
      .execute();

    const { label, amountPaise } = adjustment;
    const isRecurring = adjustment.kind === 'recurring';

    return { action: 'adjustment_removed', month, label, amountPaise, isRecurring };
  });
}

/** Sets the month's total advance recovery. Null returns to the advances' own instalments. */
export function setAdvanceRecovery(
  context: ServerContext,
  target: PayslipTarget,
  amountPaise: number | null,
): Promise<PayslipDetail> {
  return changeDraft(context, target, async (transaction, draft) => {
    const balancePaise = sumBy(
      draft.buildSource().input.advances,
      (advance) => advance.balancePaise,
    );
    if (amountPaise !== null && amountPaise > balancePaise) {
      throw createInvalidInputError({ amountPaise: 'amount_over_balance' });
    }

    await savePayslipOverrides(transaction, target, { recoveryOverridePaise: amountPaise });

    return { action: 'advance_recovery_changed', month: target.month, amountPaise };
  });
}

/** Leaves out the proposed adjustment of `amountPaise`. Null includes it again. */
export function setDismissedDifference(
  context: ServerContext,
  target: PayslipTarget,
  amountPaise: number | null,
): Promise<PayslipDetail> {
  return changeDraft(context, target, async (transaction) => {
    await savePayslipOverrides(transaction, target, { dismissedDifferencePaise: amountPaise });

    return amountPaise === null
      ? { action: 'period_difference_restored', month: target.month }
      : { action: 'period_difference_dismissed', month: target.month, amountPaise };
  });
}

/** Runs `applyChange` on an open draft under the person's lock, and audits the event that it returns. */
async function changeDraft(
  { db, realtime }: ServerContext,
  target: PayslipTarget,
  applyChange: (transaction: Database, draft: DraftPayslip) => Promise<AuditEvent | null>,
): Promise<PayslipDetail> {
  const { staffId, actorStaffId } = target;
  const { businessId } = target.business;

  const payslip = await db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staffId]);

    const event = await applyChange(transaction, await requireOpenDraft(transaction, target));
    if (event) {
      await recordAuditEntry(transaction, {
        businessId,
        actorStaffId,
        subjectStaffId: staffId,
        event,
        createdAt: new Date(target.nowMs),
      });
    }

    return loadPayslipDetail(transaction, target, staffId);
  });
  realtime.publish({ topic: 'payroll', businessId });

  return payslip;
}

async function requireOpenDraft(
  transaction: Database,
  target: PayslipTarget,
): Promise<DraftPayslip> {
  const { staffId, month } = target;
  if (await findFinalPayslip(transaction, staffId, month)) {
    const message = `Payslip for staffId=${staffId} month=${month} is final`;
    throw new ApiError(409, 'payroll_run_final', message);
  }

  const draft = await requireDraftPayslip(transaction, target, staffId);
  const { outlet } = draft.staff;
  if (!isMonthOpen(outlet, month)) {
    const message = `month=${month} is before the first final run of outletId=${outlet.id}`;
    throw new ApiError(409, 'payroll_period_closed', message);
  }

  return draft;
}
