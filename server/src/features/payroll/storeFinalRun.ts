import { randomUUID } from 'node:crypto';

import { splitIntoBatches } from '@dinbahi/domain/collections';
import { listPayslipDays, type Payslip } from '@dinbahi/domain/payroll';
import { type Month, toLocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { mapInTimeSlices } from '../../mapInTimeSlices';
import { insertAdvanceEntries } from '../advances/queries';
import type { DraftPayslip } from './loadDraftPayslips';
import { buildDraftHeader, type NamedOutlet, type PayrollScope } from './payrollScope';

/** Bounds memory: a payslip with its days is about 7 kB of JSON. */
const PAYSLIPS_PER_INSERT = 1000;

interface NewPayslip extends Payslip, Pick<DraftPayslip, 'buildSource'> {
  id: string;
}

/** Stores the run and its payslips, with their effects on advances and carried deductions. */
export async function storeFinalRun(
  transaction: Database,
  scope: PayrollScope,
  outlet: NamedOutlet,
  drafts: readonly DraftPayslip[],
): Promise<void> {
  const payslips = drafts.map(({ payslip, buildSource }) => ({
    ...payslip,
    id: randomUUID(),
    buildSource,
  }));
  const date = toLocalDate(scope.nowMs, scope.business.timeZone);
  const recoveries = payslips.flatMap(({ id: payslipId, breakdown }) =>
    breakdown.advanceRecoveries.map((item) => ({ ...item, id: randomUUID(), payslipId, date })),
  );

  const runId = await insertRun(transaction, scope, outlet);
  for (const batch of splitIntoBatches(payslips, PAYSLIPS_PER_INSERT)) {
    await insertPayslips(transaction, runId, scope.month, batch);
  }
  await insertAdvanceEntries(transaction, recoveries);
  await replaceCarriedDeductions(transaction, scope.month, payslips);
}

async function insertRun(
  transaction: Database,
  scope: PayrollScope,
  outlet: NamedOutlet,
): Promise<string> {
  const { period, status, ...header } = buildDraftHeader(scope, outlet);
  const run = await transaction
    .insertInto('payrollRuns')
    .values({
      ...header,
      businessId: scope.business.businessId,
      fromDate: period.from,
      toDate: period.to,
      finalisedAt: new Date(scope.nowMs),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  return run.id;
}

async function insertPayslips(
  transaction: Database,
  runId: string,
  month: Month,
  payslips: readonly NewPayslip[],
): Promise<void> {
  const jsonItems = await mapInTimeSlices(payslips, ({ buildSource, ...payslip }) =>
    JSON.stringify({ ...payslip, days: listPayslipDays(buildSource().input) }),
  );
  const json = `[${jsonItems.join()}]`;

  await sql`
    insert into payslips (
      run_id, month,
      id, staff_id, staff_name,
      gross_paise, ot_pay_paise, unpaid_leave_deduction_paise,
      advance_deduction_paise, adjustments_paise, net_paise,
      breakdown, days
    )
    select ${runId}, ${month}, payslip.*
    from json_to_recordset(${json}) as payslip(
      "id" uuid, "staffId" uuid, "staffName" text,
      "grossPaise" bigint, "otPayPaise" bigint, "unpaidLeaveDeductionPaise" bigint,
      "advanceDeductionPaise" bigint, "adjustmentsPaise" bigint, "netPaise" bigint,
      "breakdown" jsonb, "days" json
    )
  `.execute(transaction);
}

async function replaceCarriedDeductions(
  transaction: Database,
  month: Month,
  payslips: readonly NewPayslip[],
): Promise<void> {
  const staffIds = payslips.map((payslip) => payslip.staffId);
  const amountsPaise = payslips.map((payslip) => payslip.breakdown.carriedForwardPaise);

  await transaction
    .deleteFrom('carriedDeductions')
    .where(matchIds('staffId', staffIds))
    .where('sourceMonth', '<', month)
    .execute();

  await sql`
    insert into carried_deductions (staff_id, source_month, amount_paise)
    select staff_id, ${month}, amount_paise
    from unnest(${staffIds}::uuid[], ${amountsPaise}::bigint[]) as carried(staff_id, amount_paise)
    where amount_paise > 0
  `.execute(transaction);
}
