import { splitIntoBatches } from '@dinbahi/domain/collections';

import type { Database } from '../../db/database';
import type { ActorMembership } from '../access';

/** Keeps each sort small, so that the response never pauses long enough for a client to time out. */
const STAFF_BATCH_SIZE = 100;

export interface ExportScope {
  /** A snapshot transaction. */
  db: Database;
  businessId: string;
  timeZone: string;
  now: Date;
  /** The ids of all staff records, in name order. */
  staffIdBatches: string[][];
}

export async function loadExportScope(
  db: Database,
  { businessId, timeZone }: ActorMembership,
  now: Date,
): Promise<ExportScope> {
  const staff = await db
    .selectFrom('staff')
    .select('id')
    .where('businessId', '=', businessId)
    .orderBy('name')
    .orderBy('id')
    .execute();

  const staffIds = staff.map(({ id }) => id);
  const staffIdBatches = splitIntoBatches(staffIds, STAFF_BATCH_SIZE);

  return { db, businessId, timeZone, now, staffIdBatches };
}
