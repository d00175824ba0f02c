import type { LocalDate } from '../time';
import type { TrackingStatus } from './schemas';
import type { Ping, Trail } from './trail';

/** Response of `POST /location-pings/sync`. A ping that was stored earlier counts as accepted. */
export interface SyncPingsResult {
  acceptedCount: number;
  discardedCount: number;
}

export interface FieldStaffEntry {
  staffId: string;
  name: string;
  /** The person's running workday. */
  date: LocalDate;
  isCheckedIn: boolean;
  /** Null until the person's phone has reported one. */
  trackingStatus: TrackingStatus | null;
  latestPing: Ping | null;
}

/** Response of `GET /outlets/:outletId/field-staff`, in name order. */
export interface OutletFieldStaff {
  entries: FieldStaffEntry[];
}

/** Response of `GET /staff/:staffId/trails/:date`. */
export interface DayTrail extends Trail {
  date: LocalDate;
}
