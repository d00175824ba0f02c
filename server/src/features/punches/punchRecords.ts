import type { PunchInput, PunchRejectionReason, SyncTiming } from '@dinbahi/domain/attendance';
import type { MeasuredPosition } from '@dinbahi/domain/geo';

import type { ActorMembership } from '../access';
import type { ValidPunch } from '../attendance/deriveWorkdays';

/** One person's well-formed punches from one request. Their ids are distinct. */
export interface PunchBatch {
  membership: ActorMembership;
  punches: PunchInput[];
  timing: SyncTiming;
}

export interface StoredPunch extends ValidPunch {
  staffId: string;
  /** Null for a valid punch. */
  reason: PunchRejectionReason | null;
  installationId: string | null;
}

export interface NewPunch extends StoredPunch, MeasuredPosition {
  /** Null if the business has no checkpoint with the scanned id. */
  checkpointId: string | null;
  deviceModel: string | null;
}
