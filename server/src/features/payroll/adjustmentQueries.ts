import { groupBy } from '@dinbahi/domain/collections';
import type { AutomaticAdjustment, ManualAdjustment } from '@dinbahi/domain/payroll';
import type { Month } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';

interface PayslipKey {
  staffId: string;
  month: Month;
}

interface PayslipOverrides {
  recoveryOverridePaise: number | null;
  dismissedDifferencePaise: number | null;
}

export async function loadManualAdjustments(
  db: Database,
  staffIds: readonly string[],
  month: Month,
): Promise<Map<string, ManualAdjustment[]>> {
  const rows = await db
    .selectFrom('payrollAdjustments')
    .select(['staffId', 'kind', 'id', 'label', 'amountPaise'])
    .where(matchIds('staffId', staffIds))
    .where('fromMonth', '<=', month)
    .where((eb) => eb('toMonth', 'is', null).or('toMonth', '>=', month))
    .orderBy('sequenceNumber')
    .execute();

  return groupByStaffId(rows);
}

export async function findManualAdjustment(
  db: Database,
  { staffId, month }: PayslipKey,
  adjustmentId: string,
): Promise<ManualAdjustment | undefined> {
  const adjustments = await loadManualAdjustments(db, [staffId], month);

  return adjustments.get(staffId)?.find(({ id }) => id === adjustmentId);
}

export async function loadCarriedDeductions(
  db: Database,
  staffIds: readonly string[],
  month: Month,
): Promise<Map<string, AutomaticAdjustment[]>> {
  const rows = await db
    .selectFrom('carriedDeductions')
    .selectAll()
    .where(matchIds('staffId', staffIds))
    .where('sourceMonth', '<', month)
    .orderBy('sourceMonth')
    .execute();

  return groupByStaffId(
    rows.map((row) => ({
      ...row,
      kind: 'carried_forward' as const,
      amountPaise: -row.amountPaise,
    })),
  );
}

export async function loadPayslipOverrides(
  db: Database,
  staffIds: readonly string[],
  month: Month,
): Promise<Map<string, PayslipOverrides>> {
  const rows = await db
    .selectFrom('payslipOverrides')
    .select(['staffId', 'recoveryOverridePaise', 'dismissedDifferencePaise'])
    .where(matchIds('staffId', staffIds))
    .where('month', '=', month)
    .execute();

  return new Map(rows.map((row) => [row.staffId, row]));
}

export async function savePayslipOverrides(
  transaction: Database,
  { staffId, month }: PayslipKey,
  overrides: Partial<PayslipOverrides>,
): Promise<void> {
  await transaction
    .insertInto('payslipOverrides')
    .values({ staffId, month, ...overrides })
    .onConflict((conflict) => conflict.columns(['staffId', 'month']).doUpdateSet(overrides))
    .execute();
}

function groupByStaffId<Row extends { staffId: string }>(
  rows: readonly Row[],
): Map<string, Omit<Row, 'staffId'>[]> {
  const groups = [...groupBy(rows, (row) => row.staffId)];

  return new Map(groups.map(([key, group]) => [key, group.map(({ staffId, ...item }) => item)]));
}
