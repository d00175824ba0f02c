import type { PayrollOutlet } from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';

export async function loadPayrollOutlets(
  db: Database,
  businessId: string,
): Promise<Map<string, PayrollOutlet>> {
  const outlets = await db
    .selectFrom('outlets')
    .leftJoin('payrollRuns', 'payrollRuns.outletId', 'outlets.id')
    .select((eb) => [
      'outlets.id',
      'outlets.name',
      eb.fn.min('month').as('firstFinalMonth'),
      eb.fn.max('month').as('latestFinalMonth'),
    ])
    .where('outlets.businessId', '=', businessId)
    .where('deletedAt', 'is', null)
    .groupBy('outlets.id')
    .execute();

  return new Map(outlets.map((outlet) => [outlet.id, outlet]));
}
