import { createHash } from 'node:crypto';

import type { CachedCheckpoint, ScanContext } from '@dinbahi/domain/attendance';
import { getWorkdayDate } from '@dinbahi/domain/schedule';
import { addDays, padRange, toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { ActorMembership } from '../access';
import { loadCalendarDays } from '../attendance/loadCalendarDays';
import { loadPunchViews } from '../attendance/loadPunchViews';
import { loadStaffCalendar } from '../attendance/loadStaffCalendars';
import { CHECKPOINT_GEOFENCE } from './checkpointStates';

/** A phone that stays offline still needs the schedule changes that are already planned. */
const SCHEDULE_LOOKAHEAD_DAYS = 31;

export async function loadScanContext(
  context: ServerContext,
  membership: ActorMembership,
): Promise<ScanContext> {
  const nowMs = context.clock.now().getTime();
  const localDate = toLocalDate(nowMs, membership.timeZone);
  const calendar = await loadStaffCalendar(context.db, membership, {
    from: addDays(localDate, -1),
    to: addDays(localDate, SCHEDULE_LOOKAHEAD_DAYS),
  });

  const workdayDate = getWorkdayDate(calendar, nowMs);
  const workdayRange = { from: workdayDate, to: workdayDate };
  const [today] = await loadCalendarDays(context, calendar, workdayRange);
  const punchesByDate = await loadPunchViews(context.db, calendar, padRange(workdayRange, 1));

  return {
    calendar: { timeZone: calendar.timeZone, schedules: calendar.schedules },
    checkpoints: await listCachedCheckpoints(context.db, membership.businessId),
    today: today ?? null,
    punches: [...punchesByDate.values()].flat(),
  };
}

async function listCachedCheckpoints(
  db: Database,
  businessId: string,
): Promise<CachedCheckpoint[]> {
  const rows = await db
    .selectFrom('checkpoints')
    .innerJoin('outlets', 'outlets.id', 'checkpoints.outletId')
    .select([
      'checkpoints.id',
      'checkpoints.name',
      'outlets.name as outletName',
      'secret',
      'relocateUntil',
      CHECKPOINT_GEOFENCE.as('geofence'),
    ])
    .where('businessId', '=', businessId)
    .where('deactivatedAt', 'is', null)
    .execute();

  return rows.map(({ secret, relocateUntil, ...checkpoint }) => ({
    ...checkpoint,
    secretHash: createHash('sha256').update(secret).digest('hex'),
    relocateUntil: relocateUntil?.toISOString() ?? null,
  }));
}
