import { randomUUID } from 'node:crypto';

import type { CreateOutletInput, Outlet } from '@dinbahi/domain/outlets';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';
import { loadOutlet } from './queries';
import { HISTORY_START_DATE, setOutletSchedule } from './setOutletSchedule';

/** A repeat with the same `id` returns the stored outlet. */
export async function createOutlet(
  context: ServerContext,
  owner: ActorMembership,
  { id = randomUUID(), name, address, lat, lng, radiusM, ...schedule }: CreateOutletInput,
): Promise<Outlet> {
  const { businessId } = owner;

  await context.db.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('outlets')
      .values({ id, businessId, name, address, lat, lng, radiusM, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();

    if (inserted) {
      await setOutletSchedule(transaction, id, { effectiveFrom: HISTORY_START_DATE, schedule });
    }
  });

  context.realtime.publish({ topic: 'outlets', businessId });

  return loadOutlet(context, owner, id);
}
