import type { Membership } from '@dinbahi/domain/auth';
import { createContext, use } from 'react';

/**
 * Provided above the signed-in screens. A selector would return null to them for one render
 * at sign-out, before they unmount.
 */
export const MembershipContext = createContext<Membership | null>(null);

/** Returns the user's own staff record in the selected business. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a MembershipContext ancestor');
  }
  return membership;
}
