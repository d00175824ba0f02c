import type { Database } from '../../db/database';

/** Serialises updates of many payslips in a run, which could otherwise deadlock each other. */
export async function lockRun(transaction: Database, runId: string): Promise<void> {
  await transaction
    .selectFrom('payrollRuns')
    .select('id')
    .where('id', '=', runId)
    .forNoKeyUpdate()
    .execute();
}
