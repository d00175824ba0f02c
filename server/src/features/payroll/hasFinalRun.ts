import type { Database } from '../../db/database';

/** The result stays valid while the caller holds `lockBusiness`. */
export async function hasFinalRun(db: Database, businessId: string): Promise<boolean> {
  const run = await db
    .selectFrom('payrollRuns')
    .select('id')
    .where('businessId', '=', businessId)
    .limit(1)
    .executeTakeFirst();

  return run !== undefined;
}
