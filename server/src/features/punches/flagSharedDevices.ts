import { SHARED_DEVICE_WINDOW_MS } from '@dinbahi/domain/attendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { StaffKey } from '../attendance/loadStaffCalendars';
import type { PunchRow } from './validateNewPunches';

/** Flags the valid rows whose phone also scanned for a colleague at about the same time. */
export async function flagSharedDevices(
  db: Database,
  { businessId, staffId }: StaffKey,
  rows: PunchRow[],
): Promise<PunchRow[]> {
  const installationIds = rows.flatMap(({ installationId }) => installationId ?? []);
  if (installationIds.length === 0) {
    return rows;
  }

  const instantsMs = rows.map(({ at }) => at.getTime());
  const colleaguePunches = await db
    .selectFrom('punches')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['installationId', 'at'])
    .where('installationId', '=', sql<string>`any(${installationIds})`)
    .where('at', '>=', new Date(Math.min(...instantsMs) - SHARED_DEVICE_WINDOW_MS))
    .where('at', '<=', new Date(Math.max(...instantsMs) + SHARED_DEVICE_WINDOW_MS))
    .where('staffId', '!=', staffId)
    .where('businessId', '=', businessId)
    .execute();

  return rows.map((row) => {
    const isShared = colleaguePunches.some(
      ({ installationId, at }) =>
        installationId === row.installationId &&
        Math.abs(at.getTime() - row.at.getTime()) <= SHARED_DEVICE_WINDOW_MS,
    );

    return isShared && row.status === 'valid'
      ? { ...row, flags: [...row.flags, 'shared_device'] }
      : row;
  });
}
