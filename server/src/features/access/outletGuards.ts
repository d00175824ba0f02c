import type { Selectable } from 'kysely';

import type { Tables } from '../../db/tables';
import { createNotFoundError } from '../../http/ApiError';
import type { AccessContext, Actor, ActorMembership } from './actor';
import {
  createForbiddenError,
  findMembership,
  requireBusinessOwner,
  requireOwnerRole,
} from './businessGuards';

export interface OutletAccess {
  membership: ActorMembership;
  outlet: Selectable<Tables['outlets']>;
}

/** `outletId` must belong to the membership's business. */
export function isOutletSupervisor(membership: ActorMembership, outletId: string | null): boolean {
  return (
    membership.role === 'owner' ||
    (membership.role === 'manager' && membership.outletId === outletId)
  );
}

async function loadOutletAccess(
  { db }: AccessContext,
  actor: Actor,
  outletId: string,
): Promise<OutletAccess> {
  const outlet = await db
    .selectFrom('outlets')
    .selectAll()
    .where('id', '=', outletId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

  const membership = outlet && findMembership(actor, outlet.businessId);
  if (!membership) {
    throw createNotFoundError('outletId', outletId);
  }
  return { membership, outlet };
}

/** Allows the owner and the outlet's managers. */
export async function requireOutletSupervisor(
  context: AccessContext,
  actor: Actor,
  outletId: string,
): Promise<OutletAccess> {
  const access = await loadOutletAccess(context, actor, outletId);
  if (!isOutletSupervisor(access.membership, outletId)) {
    throw createForbiddenError(`the owner or a manager of outletId=${outletId}`);
  }
  return access;
}

export async function requireOutletOwner(
  context: AccessContext,
  actor: Actor,
  outletId: string,
): Promise<OutletAccess> {
  const access = await loadOutletAccess(context, actor, outletId);
  requireOwnerRole(access.membership);
  return access;
}

/** A null `outletId` is the whole business and allows the owner. An outlet also allows its managers. */
export async function requireScopeSupervisor(
  context: AccessContext,
  actor: Actor,
  { businessId, outletId }: { businessId: string; outletId: string | null },
): Promise<void> {
  if (outletId === null) {
    requireBusinessOwner(actor, businessId);
    return;
  }

  const { outlet } = await requireOutletSupervisor(context, actor, outletId);
  if (outlet.businessId !== businessId) {
    throw createNotFoundError('outletId', outletId);
  }
}
