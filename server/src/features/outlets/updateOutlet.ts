import type { Geofence } from '@dinbahi/domain/attendance';
import { isSameSchedule, type Outlet, type UpdateOutletInput } from '@dinbahi/domain/outlets';
import type { DatedSchedule } from '@dinbahi/domain/schedule';
import { type LocalDate, toLocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { ActorMembership } from '../access';
import { rebuildAttendanceDays } from '../attendance/rebuildAttendanceDays';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { lockAssignedStaff } from './lockAssignedStaff';
import { lockOutletAssignments } from './lockOutletAssignments';
import { loadOutlet } from './queries';
import { HISTORY_START_DATE, setOutletSchedule } from './setOutletSchedule';

const AFFECTED_TOPICS = [
  'outlets',
  'account',
  'checkpoints',
  'attendance',
  'leave',
  'payroll',
] as const;

export async function updateOutlet(
  context: ServerContext,
  membership: ActorMembership,
  outlet: Outlet,
  { name, address, lat, lng, radiusM, effectiveFrom, ...schedule }: UpdateOutletInput,
): Promise<Outlet> {
  const now = context.clock.now();
  const today = toLocalDate(now.getTime(), membership.timeZone);

  await context.db.transaction().execute(async (transaction) => {
    if (effectiveFrom || !isSameSchedule(outlet, schedule)) {
      const change = { effectiveFrom: effectiveFrom ?? today, schedule };
      await changeSchedule(transaction, outlet, change, today);
    }

    await recordReplacedGeofences(transaction, outlet.id, { lat, lng, radiusM }, now);
    await transaction
      .updateTable('outlets')
      .set({ name, address, lat, lng, radiusM })
      .where('id', '=', outlet.id)
      .execute();
  });

  for (const topic of AFFECTED_TOPICS) {
    context.realtime.publish({ topic, businessId: outlet.businessId, outletId: outlet.id });
  }

  return loadOutlet(context, membership, outlet.id);
}

async function changeSchedule(
  transaction: Database,
  { id: outletId, businessId }: Outlet,
  { effectiveFrom, schedule }: DatedSchedule,
  today: LocalDate,
): Promise<void> {
  // A transfer locks the person and then the outlet, so the same order here avoids a deadlock.
  // The second call adds anyone whose transfer committed while this one waited for the outlet.
  await lockAssignedStaff(transaction, [outletId]);
  await lockOutletAssignments(transaction, outletId);
  const staffIds = await lockAssignedStaff(transaction, [outletId]);
  await assertPeriodOpen(transaction, { staffIds, from: effectiveFrom });

  // Before the first assignment there are no earlier days to preserve. The edit then corrects the
  // first schedule, which staff who are added with a past `joinDate` inherit.
  const isInitialSetup = staffIds.length === 0 && effectiveFrom === today;
  await setOutletSchedule(transaction, outletId, {
    effectiveFrom: isInitialSetup ? HISTORY_START_DATE : effectiveFrom,
    schedule,
  });

  await rebuildAttendanceDays(transaction, { businessId, staffIds, from: effectiveFrom });
}

/** Stores each checkpoint geofence that `next` changes. A relocated checkpoint keeps its centre. */
async function recordReplacedGeofences(
  transaction: Database,
  outletId: string,
  next: Geofence,
  now: Date,
): Promise<void> {
  await sql`
    insert into replaced_geofences (checkpoint_id, lat, lng, radius_m, replaced_at)
    select
      checkpoints.id,
      coalesce(checkpoints.lat, outlets.lat),
      coalesce(checkpoints.lng, outlets.lng),
      outlets.radius_m,
      ${now}
    from checkpoints
    join outlets on outlets.id = checkpoints.outlet_id
    where outlets.id = ${outletId} and (
      outlets.radius_m <> ${next.radiusM}
      or (checkpoints.lat is null and (outlets.lat, outlets.lng) <> (${next.lat}, ${next.lng}))
    )
  `.execute(transaction);
}
