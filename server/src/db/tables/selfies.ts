import type { Generated } from 'kysely';

export interface SelfieTables {
  /** The status is derived with `getSelfieStatus`. */
  selfieRequests: {
    id: Generated<string>;
    staffId: string;
    requestedBy: string;
    requestedAt: Date;
    expiresAt: Date;
    openedAt: Date | null;
    // The remaining columns are set together, when the photo arrives.
    receivedAt: Date | null;
    takenAt: Date | null;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    isMocked: boolean | null;
  };
  selfiePhotos: { selfieRequestId: string; content: Buffer };
}
