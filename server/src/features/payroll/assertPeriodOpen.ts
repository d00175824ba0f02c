import type { LocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { ApiError } from '../../http/ApiError';

/**
 * Refuses a change to days from `from` that lie before the latest final period of any of
 * `staffIds`, because no later draft would pay the difference. Call it after `lockStaff`.
 *
 * A run counts for a person if it paid them, or if it is their outlet's: someone who had left,
 * or was added late, has no payslip in it.
 */
export async function assertPeriodOpen(
  transaction: Database,
  { staffIds, from }: { staffIds: readonly string[]; from: LocalDate },
): Promise<void> {
  const { rows } = await sql<{ staffId: string; month: string }>`
    select staff.id as staff_id, run.month
    from staff
    join payroll_runs run on run.business_id = staff.business_id
    where ${matchIds('staff.id', staffIds)}
      and run.from_date > ${from}
      and (
        exists (select from payslips where staff_id = staff.id and month = run.month)
        or run.outlet_id = (
          select outlet_id from outlet_assignments
          where staff_id = staff.id and effective_from <= run.to_date
          order by effective_from desc
          limit 1
        )
      )
    limit 1
  `.execute(transaction);

  const [laterRun] = rows;
  if (laterRun) {
    throw new ApiError(
      409,
      'payroll_period_closed',
      `from=${from} is before final payroll month=${laterRun.month} of staffId=${laterRun.staffId}`,
    );
  }
}
