import type { Paged } from '../api';
import type { MeasuredPosition } from '../geo';
import type { SelfieStatus } from './selfieStatus';

export interface Selfie extends MeasuredPosition {
  /** A path of the API, which needs the Bearer token. */
  photoUrl: string;
  takenAt: string;
  receivedAt: string;
  isMocked: boolean;
}

export interface SelfieRequest {
  id: string;
  staffId: string;
  staffName: string;
  staffPhone: string | null;
  requestedBy: string;
  requestedByName: string;
  requestedAt: string;
  expiresAt: string;
  status: SelfieStatus;
  /** When the person's phone first acknowledged, opened or answered the request. */
  deliveredAt: string | null;
  /** An expired request has one if the photo arrived after `expiresAt`. */
  selfie: Selfie | null;
}

export interface SelfieRequestDetail extends SelfieRequest {
  /** The server's clock at the response. A countdown cannot rely on the phone's. */
  serverTime: string;
}

/** Response of `GET /staff/:staffId/selfie-requests`, newest first. */
export interface SelfieRequestPage extends Paged {
  selfieRequests: SelfieRequest[];
}
