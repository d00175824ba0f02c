import type { PayrollRunHeader, Payslip, PayslipDetail } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';
import type { Selectable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

const PAYSLIP_COLUMNS = [
  'id',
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
): Promise<{ header: PayrollRunHeader; payslips: Payslip[] } | undefined> {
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

  return { header: toRunHeader(run), payslips };
}

/** Returns a stored payslip with its run's names and its days: all that a printed payslip shows. */
export async function findFinalPayslip(
  db: Database,
  staffId: string,
  month: Month,
): Promise<PayslipDetail | undefined> {
  const row = await db
    .selectFrom('payslips')
    .select([...PAYSLIP_COLUMNS, 'runId', 'days'])
    .where('staffId', '=', staffId)
    .where('month', '=', month)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }

  const { runId, ...payslip } = row;
  const run = await db
    .selectFrom('payrollRuns')
    .selectAll()
    .where('id', '=', runId)
    .executeTakeFirstOrThrow();

  return {
    ...toRunHeader(run),
    ...payslip,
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
