import type { AppNotification } from '../notifications';

export const CHANGE_TOPICS = [
  'account',
  'advances',
  'attendance',
  'broadcasts',
  'checkpoints',
  'documents',
  'leave',
  'locations',
  'outlets',
  'payroll',
  'payslips',
  'selfies',
  'signInRequests',
  'staff',
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/**
 * Tells clients to fetch a topic again; it carries no records. It reaches the business's owner,
 * the managers of `outletId` and the person `staffId`.
 */
export interface ChangeEvent {
  topic: ChangeTopic;
  businessId: string;
  outletId?: string | null;
  staffId?: string;
}

export interface ServerToClientEvents {
  change: (event: ChangeEvent) => void;
  notification: (notification: AppNotification) => void;
}
