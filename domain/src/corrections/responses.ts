import type { DayClass, DayFlag, PunchRejectionReason } from '../attendance';
import type { LocalDate } from '../time';
import type { CorrectionTimes } from './schemas';

export type CorrectionRequestStatus = 'pending' | 'approved' | 'rejected';

export interface CorrectionRequest extends CorrectionTimes {
  id: string;
  staffId: string;
  staffName: string;
  date: LocalDate;
  reason: string;
  status: CorrectionRequestStatus;
}

/** Response of `GET /staff/:staffId/correction-requests`, oldest first. */
export interface CorrectionRequestList {
  correctionRequests: CorrectionRequest[];
}

/** Why a day waits for review: one of its flags, or the reason why a scan was rejected. */
export type ReviewCause = DayFlag | PunchRejectionReason;

export interface DayReview {
  staffId: string;
  staffName: string;
  date: LocalDate;
  class: DayClass | null;
  flags: DayFlag[];
  rejectionReasons: PunchRejectionReason[];
  /** For the `shared_device` flag: who else scanned with the same phone. */
  sharedDeviceNames: string[];
  /** From the day's valid and rejected scans, with any clock skew removed. */
  suggestedTimes: CorrectionTimes;
}

/** Response of `GET /outlets/:outletId/reviews`. */
export interface OutletReviews extends CorrectionRequestList {
  /** The latest of the `reviewCount` open reviews. Deciding them brings up the earlier ones. */
  reviews: DayReview[];
  reviewCount: number;
}

export interface RegisterEntry {
  staffId: string;
  name: string;
  class: DayClass | null;
  isCheckedIn: boolean;
}

/** Response of `GET /outlets/:outletId/attendance/:date`, in name order. */
export interface DayRegister {
  entries: RegisterEntry[];
}
