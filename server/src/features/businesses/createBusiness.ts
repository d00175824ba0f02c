import { randomUUID } from 'node:crypto';

import type { Business, CreateBusinessInput } from '@dinbahi/domain/businesses';
import { toLocalDate } from '@dinbahi/domain/time';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { createInvalidInputError } from '../../http/parseInput';
import type { Actor } from '../access';
import { setInitialUserName } from '../auth/setInitialUserName';

const DEFAULT_LEAVE_TYPES = [
  { name: 'privilege', paid: true, yearlyQuota: 12 },
  { name: 'sick', paid: true, yearlyQuota: 6 },
  { name: 'casual', paid: true, yearlyQuota: 6 },
  { name: 'privilege', paid: false, yearlyQuota: null },
  { name: 'sick', paid: false, yearlyQuota: null },
  { name: 'casual', paid: false, yearlyQuota: null },
] as const;

/**
 * Creates a business with its owner's staff record and the default leave types. A repeat with the
 * same `id` returns the stored business.
 */
export async function createBusiness(
  { db, clock, realtime }: ServerContext,
  actor: Actor,
  { id = randomUUID(), ownerName, ...settings }: CreateBusinessInput,
): Promise<Business> {
  await db.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('businesses')
      .values({ ...settings, id, ownerId: actor.userId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) {
      return;
    }

    await insertOwnerStaff(transaction, row, ownerName);
    await transaction
      .insertInto('leaveTypes')
      .values(DEFAULT_LEAVE_TYPES.map((leaveType) => ({ ...leaveType, businessId: row.id })))
      .execute();
  });

  const business = await db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => createInvalidInputError({ id: 'already_used' }));

  // The client joins the new business's room when it reconnects.
  realtime.disconnectSession(actor.sessionId);

  return { ...business, createdAt: business.createdAt.toISOString() };
}

async function insertOwnerStaff(
  transaction: Database,
  business: Selectable<Tables['businesses']>,
  name: string,
): Promise<void> {
  await transaction
    .insertInto('staff')
    .values({
      businessId: business.id,
      userId: business.ownerId,
      name,
      role: 'owner',
      status: 'active',
      joinDate: toLocalDate(business.createdAt.getTime(), business.timeZone),
      createdAt: business.createdAt,
    })
    .execute();

  await setInitialUserName(transaction, business.ownerId, name);
}
