import { isSameSchedule } from '@dinbahi/domain/outlets';
import type { DatedSchedule } from '@dinbahi/domain/schedule';

import type { Database } from '../../db/database';

/**
 * The `effectiveFrom` of an outlet's first schedule. It precedes every date that a request can
 * carry, so an edit never replaces the schedule of the days before the outlet was added.
 */
export const HISTORY_START_DATE = '1900-01-01';

/** Replaces the outlet's schedule history from `effectiveFrom` onwards. */
export async function setOutletSchedule(
  transaction: Database,
  outletId: string,
  { effectiveFrom, schedule }: DatedSchedule,
): Promise<void> {
  await transaction
    .deleteFrom('outletSchedules')
    .where('outletId', '=', outletId)
    .where('effectiveFrom', '>=', effectiveFrom)
    .execute();

  const previous = await transaction
    .selectFrom('outletSchedules')
    .select('schedule')
    .where('outletId', '=', outletId)
    .orderBy('effectiveFrom', 'desc')
    .limit(1)
    .executeTakeFirst();

  if (!previous || !isSameSchedule(previous.schedule, schedule)) {
    await transaction
      .insertInto('outletSchedules')
      .values({ outletId, effectiveFrom, schedule })
      .execute();
  }
}
