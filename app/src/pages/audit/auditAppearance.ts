import type { AuditAction } from '@dinbahi/domain/audit';

import type { Appearance } from '../../theme';

export const AUDIT_APPEARANCE: Record<AuditAction, Appearance> = {
  attendance_corrected: { icon: 'calendarEdit', tone: 'warning' },
  correction_removed: { icon: 'calendarRemove', tone: 'warning' },
  review_dismissed: { icon: 'calendarCheck', tone: 'warning' },
  checkpoint_moved: { icon: 'location', tone: 'warning' },

  sign_in_code_shared: { icon: 'key', tone: 'primary' },
  role_changed: { icon: 'shield', tone: 'primary' },
  access_reset: { icon: 'lock', tone: 'error' },
  account_deleted: { icon: 'userRemove', tone: 'error' },
  document_added: { icon: 'document', tone: 'primary' },
  document_deleted: { icon: 'document', tone: 'error' },
  records_exported: { icon: 'download', tone: 'primary' },
  phone_changed: { icon: 'phone', tone: 'primary' },
  email_changed: { icon: 'email', tone: 'primary' },
  schedule_changed: { icon: 'clock', tone: 'primary' },
  join_date_changed: { icon: 'userEdit', tone: 'primary' },
  staff_imported: { icon: 'upload', tone: 'primary' },
  staff_transferred: { icon: 'transfer', tone: 'primary' },
  staff_deactivated: { icon: 'userRemove', tone: 'error' },
  staff_reactivated: { icon: 'userCheck', tone: 'primary' },

  leave_decided: { icon: 'calendar', tone: 'info' },
  leave_quota_changed: { icon: 'calendarAdd', tone: 'info' },

  pay_changed: { icon: 'wallet', tone: 'success' },
  advance_recorded: { icon: 'advance', tone: 'success' },
  advance_repaid: { icon: 'repayment', tone: 'success' },
  advance_voided: { icon: 'advance', tone: 'error' },
  repayment_removed: { icon: 'repayment', tone: 'error' },
  advance_recovery_changed: { icon: 'cash', tone: 'success' },
  adjustment_added: { icon: 'calculator', tone: 'success' },
  adjustment_removed: { icon: 'calculator', tone: 'error' },
  period_difference_dismissed: { icon: 'recurring', tone: 'error' },
  period_difference_restored: { icon: 'recurring', tone: 'success' },
  payslip_marked_paid: { icon: 'cash', tone: 'success' },
  payslip_marked_unpaid: { icon: 'cash', tone: 'warning' },
  payroll_finalised: { icon: 'payslip', tone: 'success' },
};
