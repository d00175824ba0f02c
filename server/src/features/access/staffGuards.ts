import type { Selectable } from 'kysely';

import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';
import type { AccessContext, Actor, ActorMembership } from './actor';
import { createForbiddenError, findMembership, requireOwnerRole } from './businessGuards';
import { isOutletSupervisor } from './outletGuards';
import { selectCurrentOutletId } from './selectCurrentOutletId';

export interface StaffAccess {
  /** The actor's own record in the business. */
  membership: ActorMembership;
  /** The requested record, of any status, with its current outlet. */
  staff: Selectable<Tables['staff']> & { outletId: string | null };
}

async function loadStaffAccess(
  { db, clock }: AccessContext,
  actor: Actor,
  staffId: string,
): Promise<StaffAccess> {
  const staff = await db
    .selectFrom('staff')
    .selectAll()
    .select(selectCurrentOutletId(clock.now()).as('outletId'))
    .where('id', '=', staffId)
    .executeTakeFirst();

  const membership = staff && findMembership(actor, staff.businessId);
  if (!membership) {
    throw createNotFoundError('staffId', staffId);
  }
  return { membership, staff };
}

/** For reading a record: allows the person, a manager of their outlet and the owner. */
export async function requireStaffSelfOrSupervisor(
  context: AccessContext,
  actor: Actor,
  staffId: string,
): Promise<StaffAccess> {
  const { membership, staff } = await loadStaffAccess(context, actor, staffId);
  if (membership.staffId !== staff.id && !isOutletSupervisor(membership, staff.outletId)) {
    throw createForbiddenError(`staffId=${staffId} or its supervisor`);
  }
  return { membership, staff };
}

/** For decisions about a record: allows a manager of its outlet and the owner, never the person. */
export async function requireStaffSupervisor(
  context: AccessContext,
  actor: Actor,
  staffId: string,
): Promise<StaffAccess> {
  const { membership, staff } = await loadStaffAccess(context, actor, staffId);
  if (membership.staffId === staff.id || !isOutletSupervisor(membership, staff.outletId)) {
    throw createForbiddenError(`a supervisor other than staffId=${staffId}`);
  }
  return { membership, staff };
}

export async function requireStaffOwner(
  context: AccessContext,
  actor: Actor,
  staffId: string,
): Promise<StaffAccess> {
  const access = await loadStaffAccess(context, actor, staffId);
  requireOwnerRole(access.membership);
  return access;
}

/** Allows only the person. An allowed request makes no query. */
export async function requireStaffSelf(
  context: AccessContext,
  actor: Actor,
  staffId: string,
): Promise<ActorMembership> {
  const ownMembership = actor.memberships.find((membership) => membership.staffId === staffId);
  if (ownMembership) {
    return ownMembership;
  }

  // Throws first for an unknown id, another business or a deactivated actor.
  await loadStaffAccess(context, actor, staffId);
  throw createForbiddenError(`staffId=${staffId}`);
}
