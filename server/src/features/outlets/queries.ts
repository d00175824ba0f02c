import type { Outlet } from '@dinbahi/domain/outlets';
import type { DatedSchedule } from '@dinbahi/domain/schedule';
import { getCurrentDate, getEffectiveEntry } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import { createNotFoundError } from '../../http/ApiError';
import type { AccessContext, ActorMembership } from '../access';

/** A null `outletId` selects every outlet of the business. */
type OutletScope = Pick<ActorMembership, 'businessId' | 'timeZone' | 'outletId'>;

const scheduleHistory = sql<DatedSchedule[]>`(
  select json_agg(
    json_build_object('effectiveFrom', effective_from, 'schedule', schedule) order by effective_from
  )
  from outlet_schedules
  where outlet_id = outlets.id
)`;

const activeCheckpointCount = sql<number>`(
  select count(*) from checkpoints where outlet_id = outlets.id and deactivated_at is null
)`;

export async function listOutlets(
  { db, clock }: AccessContext,
  { businessId, timeZone, outletId }: OutletScope,
): Promise<Outlet[]> {
  const today = getCurrentDate(clock, timeZone);
  const rows = await db
    .selectFrom('outlets')
    .select(['id', 'businessId', 'name', 'address', 'lat', 'lng', 'radiusM'])
    .select([scheduleHistory.as('schedules'), activeCheckpointCount.as('checkpointCount')])
    .where('businessId', '=', businessId)
    .where('deletedAt', 'is', null)
    .$if(outletId !== null, (query) => query.where('id', '=', outletId))
    .orderBy('createdAt')
    .orderBy('name')
    .execute();

  return rows.map(({ schedules, ...outlet }) => ({
    ...outlet,
    ...getEffectiveEntry(schedules, today).schedule,
    nextSchedule: schedules.find(({ effectiveFrom }) => effectiveFrom > today) ?? null,
  }));
}

export async function loadOutlet(
  context: AccessContext,
  membership: ActorMembership,
  outletId: string,
): Promise<Outlet> {
  const [outlet] = await listOutlets(context, { ...membership, outletId });
  if (!outlet) {
    throw createNotFoundError('outletId', outletId);
  }

  return outlet;
}
