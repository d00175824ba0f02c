import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Actor, ActorMembership } from './actor';

export function createForbiddenError(requirement: string): ApiError {
  return new ApiError(403, 'forbidden', `Request requires ${requirement}`);
}

/** Returns undefined for another user's business, and throws 403 for one that deactivated the actor. */
export function findMembership(actor: Actor, businessId: string): ActorMembership | undefined {
  if (actor.deactivatedBusinessIds.includes(businessId)) {
    const message = `Staff record in businessId=${businessId} is deactivated`;
    throw new ApiError(403, 'staff_deactivated', message);
  }
  return actor.memberships.find((membership) => membership.businessId === businessId);
}

export function requireOwnerRole(membership: ActorMembership): void {
  if (membership.role !== 'owner') {
    throw createForbiddenError('role=owner');
  }
}

export function requireBusinessMember(actor: Actor, businessId: string): ActorMembership {
  const membership = findMembership(actor, businessId);
  if (!membership) {
    throw createNotFoundError('businessId', businessId);
  }
  return membership;
}

/** Allows the owner and managers. The caller limits a manager to `membership.outletId`. */
export function requireBusinessSupervisor(actor: Actor, businessId: string): ActorMembership {
  const membership = requireBusinessMember(actor, businessId);
  if (membership.role === 'staff') {
    throw createForbiddenError('role=owner or role=manager');
  }
  return membership;
}

export function requireBusinessOwner(actor: Actor, businessId: string): ActorMembership {
  const membership = requireBusinessMember(actor, businessId);
  requireOwnerRole(membership);
  return membership;
}

/** Refuses a shared-code session, whose code an owner has seen. */
export function requireFullSession(actor: Actor): void {
  if (actor.scopeStaffId) {
    const message = `Session is limited to staffId=${actor.scopeStaffId}`;
    throw new ApiError(403, 'full_session_required', message);
  }
}
