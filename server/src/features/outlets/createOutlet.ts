import type { CreateOutletInput, Outlet } from '@dinbahi/domain/outlets';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';
import { loadOutlet } from './queries';
import { HISTORY_START_DATE, setOutletSchedule } from './setOutletSchedule';

export async function createOutlet(
  context: ServerContext,
  owner: ActorMembership,
  { name, address, lat, lng, radiusM, ...schedule }: CreateOutletInput,
): Promise<Outlet> {
  const { businessId } = owner;

  const outletId = await context.db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('outlets')
      .values({ businessId, name, address, lat, lng, radiusM, createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await setOutletSchedule(transaction, id, { effectiveFrom: HISTORY_START_DATE, schedule });

    return id;
  });

  context.realtime.publish({ topic: 'outlets', businessId });

  return loadOutlet(context, owner, outletId);
}
