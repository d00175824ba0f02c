import type { ErrorCode } from '@dinbahi/domain/api';
import type { CheckpointCode, PunchKind, PunchRejectionReason } from '@dinbahi/domain/attendance';
import type { MeasuredPosition } from '@dinbahi/domain/geo';
import type { LeaveName, LeaveSpan } from '@dinbahi/domain/leave';

export const QUEUE_ITEM_STATUSES = ['pending', 'received', 'rejected'] as const;

/** Items are stored in this shape. See `queueStorage.ts` before changing it or a payload. */
interface QueueEnvelope {
  /** A UUID. The server deduplicates on it, so sending an item twice is harmless. */
  id: string;
  userId: string;
  staffId: string;
  /** When the user acted, by the phone's clock. */
  atMs: number;
  status: (typeof QUEUE_ITEM_STATUSES)[number];
  /** The server's reason, if `status` is `rejected`. */
  reason: ErrorCode | null;
}

interface PunchPayload extends CheckpointCode, MeasuredPosition {
  isMocked: boolean;
  /** The result of validating the scan against the cached checkpoints. The server overrules it. */
  offlineRejection: PunchRejectionReason | null;
  /** The kind that the server derived when it received the punch. */
  receivedKind: PunchKind | null;
}

interface PunchContent {
  kind: 'punch';
  payload: PunchPayload;
}

export interface LeaveRequestPayload extends LeaveSpan {
  leaveTypeId: string;
  reason: string;
  // The remaining fields describe the item on screen, and are not sent.
  leaveName: LeaveName;
  paid: boolean;
  dayCount: number;
}

interface LeaveRequestContent {
  kind: 'leaveRequest';
  payload: LeaveRequestPayload;
}

/** The item's `id` is the selfie request's, and also names the persisted photo. */
interface SelfieContent {
  kind: 'selfie';
  payload: MeasuredPosition & { isMocked: boolean };
}

interface PingContent {
  kind: 'ping';
  payload: MeasuredPosition & { isMocked: boolean };
}

/** Each kind has a sender in `queueSenders.ts`. */
type QueueContent = PunchContent | LeaveRequestContent | SelfieContent | PingContent;

export type PunchItem = QueueEnvelope & PunchContent;
export type LeaveRequestItem = QueueEnvelope & LeaveRequestContent;
export type SelfieItem = QueueEnvelope & SelfieContent;
export type PingItem = QueueEnvelope & PingContent;
export type QueueItem = QueueEnvelope & QueueContent;
export type NewQueueItem = Pick<QueueEnvelope, 'id' | 'staffId' | 'atMs'> & QueueContent;
