import type { CorrectedClass, PunchFlag, PunchRejectionReason } from '@dinbahi/domain/attendance';
import type { LocalDate } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface AttendanceTables {
  checkpoints: {
    id: Generated<string>;
    outletId: string;
    name: string;
    secret: string;
    lat: number | null;
    lng: number | null;
    relocateUntil: Date | null;
    createdAt: Date;
    deactivatedAt: Date | null;
  };
  revokedCheckpointSecrets: { checkpointId: string; secret: string; revokedAt: Date };
  /** A checkpoint's geofence before a relocation or an outlet edit, for scans that sync late. */
  replacedGeofences: {
    id: Generated<number>;
    checkpointId: string;
    lat: number;
    lng: number;
    radiusM: number;
    replacedAt: Date;
  };
  punches: {
    id: string;
    staffId: string;
    /** Null for a punch rejected as `unknown_checkpoint`. */
    checkpointId: string | null;
    at: Date;
    lat: number;
    lng: number;
    accuracyM: number;
    status: 'valid' | 'rejected';
    reason: PunchRejectionReason | null;
    flags: Generated<PunchFlag[]>;
    /** The phone's clock minus the server's, at sync. */
    clockSkewMs: Generated<number>;
    deviceModel: string | null;
    installationId: string | null;
    syncedAt: Date;
  };
  /** Derived from `punches`: one row for each workday that has a valid punch. */
  attendanceDays: {
    staffId: string;
    date: LocalDate;
    firstIn: Date;
    lastOut: Date | null;
    openIn: Date | null;
    workedMin: number;
    gapMin: number;
    flags: Generated<PunchFlag[]>;
  };
  attendanceCorrections: {
    staffId: string;
    date: LocalDate;
    class: CorrectedClass | null;
    inAt: Date | null;
    outAt: Date | null;
    breakMin: Generated<number>;
    reason: string;
    correctedByName: string;
    correctedAt: Date;
  };
  holidays: {
    id: Generated<string>;
    businessId: string;
    /** Null for a holiday of the whole business. */
    outletId: string | null;
    date: LocalDate;
    name: string;
  };
}
