/**
 * Every request of the table is about one staff member, their outlet or their business.
 * `sharedCode` is that same person, signed in with a code that the owner shared. `deactivated` was
 * a manager of the outlet.
 */
export const EVERYONE = [
  'owner',
  'manager',
  'otherOutletManager',
  'staff',
  'sharedCode',
  'colleague',
  'otherOwner',
  'deactivated',
  'anonymous',
] as const;

export type Caller = (typeof EVERYONE)[number];

export const OWNER: Caller[] = ['owner'];
export const SELF: Caller[] = ['staff', 'sharedCode'];
export const SUPERVISORS: Caller[] = ['owner', 'manager'];
export const OWNER_AND_SELF: Caller[] = [...OWNER, ...SELF];
export const SUPERVISORS_AND_SELF: Caller[] = [...SUPERVISORS, ...SELF];
export const OWNER_AND_ALL_MANAGERS: Caller[] = [...SUPERVISORS, 'otherOutletManager'];
export const MEMBERS: Caller[] = [...OWNER_AND_ALL_MANAGERS, ...SELF, 'colleague'];
export const SIGNED_IN: Caller[] = [...MEMBERS, 'otherOwner', 'deactivated'];
export const FULL_SESSIONS: Caller[] = SIGNED_IN.filter((caller) => caller !== 'sharedCode');
