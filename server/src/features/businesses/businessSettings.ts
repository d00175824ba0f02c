import type { BusinessSettings, UpdateBusinessInput } from '@dinbahi/domain/businesses';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { hasFinalRun } from '../payroll/hasFinalRun';
import { lockBusiness } from '../payroll/lockBusiness';

export async function loadBusinessSettings(
  db: Database,
  businessId: string,
): Promise<BusinessSettings> {
  const business = await db
    .selectFrom('businesses')
    .select(['id', 'ownerId', 'name', 'currency', 'payCycleDay', 'timeZone', 'createdAt'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();

  return {
    ...business,
    createdAt: business.createdAt.toISOString(),
    isPayCycleDayLocked: await hasFinalRun(db, businessId),
  };
}

export async function updateBusinessSettings(
  { db, realtime }: ServerContext,
  businessId: string,
  input: UpdateBusinessInput,
): Promise<BusinessSettings> {
  const settings = await db.transaction().execute(async (transaction) => {
    await lockBusiness(transaction, businessId);

    const previous = await loadBusinessSettings(transaction, businessId);
    const { name = previous.name, payCycleDay = previous.payCycleDay } = input;
    if (previous.isPayCycleDayLocked && payCycleDay !== previous.payCycleDay) {
      const message = `payCycleDay is immutable: businessId=${businessId} has a final payroll run`;
      throw new ApiError(409, 'pay_cycle_day_locked', message);
    }

    await transaction
      .updateTable('businesses')
      .set({ name, payCycleDay })
      .where('id', '=', businessId)
      .execute();

    return { ...previous, name, payCycleDay };
  });

  realtime.publish({ topic: 'account', businessId });
  realtime.publish({ topic: 'payroll', businessId });

  return settings;
}
