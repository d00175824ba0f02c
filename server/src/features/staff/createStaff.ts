import { randomUUID } from 'node:crypto';

import type { CreateStaffInput, Staff } from '@dinbahi/domain/staff';
import { toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import { createInvalidInputError } from '../../http/parseInput';
import type { OutletAccess } from '../access';
import { redactInvite } from './accessControl';
import { insertStaff } from './insertStaff';
import { lockOutlet } from './lockOutlet';
import { publishStaffChange } from './publishStaffChange';
import { loadStaff } from './queries';

/** A repeat with the same `id` returns the stored record. */
export async function createStaff(
  { db, clock, realtime }: ServerContext,
  { membership, outlet }: OutletAccess,
  input: CreateStaffInput,
): Promise<Staff> {
  const { businessId, timeZone } = membership;
  const now = clock.now();
  const today = toLocalDate(now.getTime(), timeZone);
  const { id = randomUUID(), joinDate = today } = input;
  const records = [{ ...input, id, joinDate, outletId: outlet.id }];

  await db.transaction().execute(async (transaction) => {
    await lockOutlet(transaction, businessId, outlet.id);
    await insertStaff(transaction, { businessId, records, now });
  });

  const staff = await loadStaff(db, id, today);
  if (staff.outletId !== outlet.id) {
    throw createInvalidInputError({ id: 'already_used' });
  }

  publishStaffChange(realtime, staff);
  return redactInvite(membership.role, staff);
}
