import type { DayClass, DayFlag, PunchRejectionReason } from '../attendance';
import type { LocalDate, TimeOfDay } from '../time';
import type { CorrectionTimes, DayChange } from './schemas';

/** `superseded`: a supervisor corrected the day themselves while the request was pending. */
export type CorrectionRequestStatus = 'pending' | 'approved' | 'rejected' | 'superseded';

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

export type ReviewFlag = DayFlag | 'scanned_after_correction';

/** The class that says "did not work". Null on leave, whose pay either class would remove. */
export type UnworkedClass = 'absent' | 'off' | null;

interface ClockError {
  punchId: string;
  phoneTime: TimeOfDay;
  actualTime: TimeOfDay;
}

export interface DayReview {
  staffId: string;
  staffName: string;
  date: LocalDate;
  class: DayClass | null;
  flags: ReviewFlag[];
  rejectionReasons: PunchRejectionReason[];
  /** For the `shared_device` flag: who else scanned with the same phone. */
  sharedDeviceNames: string[];
  clockErrors: ClockError[];
  /** From the day's valid and rejected scans, with any clock skew removed. */
  suggestedTimes: CorrectionTimes;
  /** Null if the day looks right as it is. */
  suggestedFix: DayChange | null;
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
  isCorrected: boolean;
  unworkedClass: UnworkedClass;
}

/** Response of `GET /outlets/:outletId/attendance/:date`, in name order. */
export interface DayRegister {
  entries: RegisterEntry[];
}
