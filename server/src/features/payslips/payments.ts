import { randomUUID } from 'node:crypto';

import type { AuditEvent } from '@dinbahi/domain/audit';
import type { PaymentMethod } from '@dinbahi/domain/payslips';
import type { Month } from '@dinbahi/domain/time';
import { type Expression, sql } from 'kysely';

import type { ServerContext } from '../../context';
import { recordAuditEntries } from '../audit/recordAuditEntries';
import { IS_UNPAID } from './expressions';
import type { PayslipAccess, RunAccess } from './guards';
import { lockRun } from './lockRun';

interface PaymentUpdate {
  payslipFilter: Expression<boolean>;
  /** Null marks the payslips unpaid. */
  method: PaymentMethod | null;
  batchId?: string;
}

export async function setPayment(
  context: ServerContext,
  access: PayslipAccess,
  method: PaymentMethod | null,
): Promise<void> {
  const { id, staffId } = access.payslip;

  await updatePayments(context, access, { payslipFilter: sql`id = ${id}`, method });
  context.realtime.publish({
    topic: 'payslips',
    businessId: access.membership.businessId,
    staffId,
  });
}

/** Marks the run's unpaid payslips paid. The others keep their own method and date. */
export async function createPaymentBatch(
  context: ServerContext,
  access: RunAccess,
  method: PaymentMethod,
): Promise<void> {
  await updatePayments(context, access, {
    payslipFilter: IS_UNPAID,
    method,
    batchId: randomUUID(),
  });
  context.realtime.publish({ topic: 'payslips', businessId: access.membership.businessId });
}

export async function undoPaymentBatch(
  context: ServerContext,
  access: RunAccess,
  batchId: string,
): Promise<void> {
  const payslipFilter = sql<boolean>`payment_batch_id = ${batchId}`;

  await updatePayments(context, access, { payslipFilter, method: null });
  context.realtime.publish({ topic: 'payslips', businessId: access.membership.businessId });
}

/** Changes and audits only the payslips whose method differs, so a repeat changes nothing. */
function updatePayments(
  { db, clock }: ServerContext,
  { membership, runId }: RunAccess,
  { payslipFilter, method, batchId }: PaymentUpdate,
): Promise<void> {
  const now = clock.now();

  return db.transaction().execute(async (transaction) => {
    await lockRun(transaction, runId);

    const payslips = await transaction
      .updateTable('payslips')
      .set({
        paymentMethod: method,
        paidAt: method ? sql`coalesce(paid_at, ${now})` : null,
        paymentBatchId: batchId ?? null,
      })
      .where('runId', '=', runId)
      .where(payslipFilter)
      .where('paymentMethod', 'is distinct from', method)
      .returning(['staffId', 'month', 'netPaise'])
      .execute();

    await recordAuditEntries(
      transaction,
      payslips.map(({ staffId, month, netPaise }) => ({
        businessId: membership.businessId,
        actorStaffId: membership.staffId,
        subjectStaffId: staffId,
        event: buildAuditEvent(month, netPaise, method),
        createdAt: now,
      })),
    );
  });
}

function buildAuditEvent(
  month: Month,
  amountPaise: number,
  method: PaymentMethod | null,
): AuditEvent {
  return method
    ? { action: 'payslip_marked_paid', month, amountPaise, method }
    : { action: 'payslip_marked_unpaid', month, amountPaise };
}
