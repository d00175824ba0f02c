import type { Insertable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

/** Call this in the transaction that makes the change, so that neither is stored without the other. */
export async function recordAuditEntry(
  transaction: Database,
  entry: Insertable<Tables['auditEntries']>,
): Promise<void> {
  await transaction.insertInto('auditEntries').values(entry).execute();
}
