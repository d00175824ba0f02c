import type { Database } from '../../db/database';

/** Finalise locks the business's row, so the answer holds while the caller has that row locked. */
export async function hasFinalRun(db: Database, businessId: string): Promise<boolean> {
  const run = await db
    .selectFrom('payrollRuns')
    .select('id')
    .where('businessId', '=', businessId)
    .limit(1)
    .executeTakeFirst();

  return run !== undefined;
}
