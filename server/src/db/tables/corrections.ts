import type { CorrectionRequestStatus } from '@dinbahi/domain/corrections';
import type { LocalDate, TimeOfDay } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface CorrectionTables {
  correctionRequests: {
    id: string;
    staffId: string;
    date: LocalDate;
    inTime: TimeOfDay;
    outTime: TimeOfDay;
    breakMin: Generated<number>;
    reason: string;
    status: CorrectionRequestStatus;
    createdAt: Date;
  };
  /**
   * A dismissal covers one cause, so a later problem on the same day is still reviewed.
   * `cause` is a review flag, or the id of a rejected punch.
   */
  reviewDismissals: { staffId: string; date: LocalDate; cause: string };
}
