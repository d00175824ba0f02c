export type { AccessContext, Actor, ActorMembership } from './actor';
export * from './businessGuards';
export * from './outletGuards';
export * from './requireRecordInOwnBusiness';
export * from './selectCurrentOutletId';
export * from './staffGuards';
