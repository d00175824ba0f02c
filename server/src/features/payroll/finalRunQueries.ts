import type { PayrollRunHeader, Payslip, PayslipDetail } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import type { Selectable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { serialisePayslipRow } from '../payslips/serialisePayslipRow';

const PAYSLIP_COLUMNS = [
  'id',
  'runId',
  'sentAt',
  'staffId',
  'staffName',
  'grossPaise',
  'otPayPaise',
  'unpaidLeaveDeductionPaise',
  'advanceDeductionPaise',
  'adjustmentsPaise',
  'netPaise',
  'breakdown',
] as const;

type RunRow = Selectable<Tables['payrollRuns']>;

export function findRunRow(
  db: Database,
  outletId: string,
  month: Month,
): Promise<RunRow | undefined> {
  return db
    .selectFrom('payrollRuns')
    .selectAll()
    .where('outletId', '=', outletId)
    .where('month', '=', month)
    .executeTakeFirst();
}

export async function findFinalRun(
  db: Database,
  outletId: string,
  month: Month,
): Promise<{ id: string; header: PayrollRunHeader; payslips: Payslip[] } | undefined> {
  const run = await findRunRow(db, outletId, month);
  if (!run) {
    return undefined;
  }

  const payslips = await db
    .selectFrom('payslips')
    .select(PAYSLIP_COLUMNS)
    .where('runId', '=', run.id)
    .orderBy('staffName')
    .orderBy('staffId')
    .execute();

  return { id: run.id, header: toRunHeader(run), payslips: payslips.map(serialisePayslipRow) };
}

/** Returns a stored payslip with its run's names and its days: all that a printed payslip shows. */
export async function findFinalPayslip(
  db: Database,
  staffId: string,
  month: Month,
): Promise<Omit<PayslipDetail, 'changedDays'> | undefined> {
  const row = await db
    .selectFrom('payslips')
    .select([...PAYSLIP_COLUMNS, 'days'])
    .where('staffId', '=', staffId)
    .where('month', '=', month)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }

  const run = await db
    .selectFrom('payrollRuns')
    .selectAll()
    .where('id', '=', row.runId)
    .executeTakeFirstOrThrow();

  return {
    ...toRunHeader(run),
    ...serialisePayslipRow(row),
    recoveryOverridePaise: null,
    dismissedDifference: null,
  };
}

export async function findLatestFinalMonth(db: Database, outletId: string): Promise<Month | null> {
  const { month } = await db
    .selectFrom('payrollRuns')
    .select((eb) => eb.fn.max<Month | null>('month').as('month'))
    .where('outletId', '=', outletId)
    .executeTakeFirstOrThrow();

  return month;
}

function toRunHeader(run: RunRow): PayrollRunHeader {
  return {
    outletId: run.outletId,
    outletName: run.outletName,
    businessName: run.businessName,
    month: run.month,
    period: { from: run.fromDate, to: run.toDate },
    status: 'final',
    includeRemainingDays: run.includeRemainingDays,
  };
}
