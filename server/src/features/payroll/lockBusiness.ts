import type { Database } from '../../db/database';
import type { PayrollBusiness } from './payrollScope';

/**
 * Serialises a business's Finalise calls, because one can move a person between drafts, and keeps
 * `payCycleDay` from changing during one.
 */
export function lockBusiness(transaction: Database, businessId: string): Promise<PayrollBusiness> {
  return transaction
    .selectFrom('businesses')
    .select(['id as businessId', 'name as businessName', 'timeZone', 'payCycleDay'])
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
