import type { DayClass } from '../attendance';
import type { DayChange } from '../corrections';
import type { DecidedLeaveStatus, LeaveName } from '../leave';
import type { PaymentMethod } from '../payslips';
import type { Schedule } from '../schedule';
import type { PayTerms, Role } from '../staff';
import type { LocalDate, Month } from '../time';

/** What an audit entry records, beside who did it, to whom and when. */
export type AuditEvent =
  | {
      action: 'attendance_corrected';
      date: LocalDate;
      previousClass: DayClass | null;
      change: DayChange;
      reason: string;
    }
  | { action: 'correction_removed' | 'review_dismissed'; date: LocalDate }
  | { action: 'sign_in_code_shared' }
  | { action: 'pay_changed'; effectiveFrom: LocalDate; previous: PayTerms; next: PayTerms }
  | { action: 'role_changed'; role: Role }
  | { action: 'access_reset' }
  | { action: 'account_deleted' }
  | { action: 'records_exported' }
  | { action: 'document_added' | 'document_deleted'; documentName: string }
  | { action: 'schedule_changed'; effectiveFrom: LocalDate; schedule: Schedule | null }
  | { action: 'staff_imported'; staffCount: number; fileName: string }
  | { action: 'staff_transferred'; effectiveFrom: LocalDate; outletName: string }
  | { action: 'staff_deactivated'; endDate: LocalDate }
  | { action: 'staff_reactivated'; rejoinDate: LocalDate }
  | { action: 'join_date_changed'; previous: LocalDate; next: LocalDate }
  | { action: 'phone_changed' | 'email_changed'; previous: string | null; next: string | null }
  | {
      action: 'leave_decided';
      leaveRequestId: string;
      status: DecidedLeaveStatus;
      from: LocalDate;
      to: LocalDate;
    }
  | { action: 'leave_quota_changed'; leaveName: LeaveName; yearlyQuota: number }
  | { action: 'checkpoint_moved'; checkpointName: string; distanceM: number }
  | {
      action: 'advance_recorded' | 'advance_repaid' | 'advance_voided' | 'repayment_removed';
      advanceId: string;
      amountPaise: number;
    }
  | {
      action: 'adjustment_added' | 'adjustment_removed';
      month: Month;
      label: string;
      amountPaise: number;
      isRecurring: boolean;
    }
  | { action: 'advance_recovery_changed'; month: Month; amountPaise: number | null }
  | { action: 'period_difference_dismissed'; month: Month; amountPaise: number }
  | { action: 'period_difference_restored'; month: Month }
  | { action: 'payslip_marked_paid'; month: Month; amountPaise: number; method: PaymentMethod }
  | { action: 'payslip_marked_unpaid'; month: Month; amountPaise: number }
  | { action: 'payroll_finalised'; outletName: string; month: Month; totalNetPaise: number };

export type AuditAction = AuditEvent['action'];
